import { phoneTests } from './support/onPhone';

const KEY = 'seberang.notices';
const saved = (user) => JSON.parse(user.device().storage.get(KEY)).state;

phoneTests({
  async 'ended bookings are remembered up to a limit, and a slow list brings none back'({ user }) {
    const { bookingsWithNews, stopFollowing } = require('../src/notifier/news');
    const rows = Array.from({ length: 150 }, (_, index) => ({ id: `b${index}`, revision: 2 }));
    expect(bookingsWithNews(rows)).toEqual([]);
    await Promise.all(bookingsWithNews([]).map(stopFollowing));
    expect(bookingsWithNews(rows.slice(-1))).toEqual([]);
    expect(saved(user).seen).toEqual({});
    expect(Object.keys(saved(user).ended)).toHaveLength(100);
  },
});
