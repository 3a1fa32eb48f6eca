import { seeNotifications, withNotifications } from '../../e2e/support/news.js';
import { eventually } from '../../e2e/support/user.js';
import savedByFormat1 from './fixtures/saved-format-1.json';
import { phoneTests } from './support/onPhone';

const KEY = 'seberang.notices';
const saved = (user) => JSON.parse(user.device().storage.get(KEY)).state;

phoneTests({
  async 'statuses that format 1 saved as seen announce only what came after them'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    await user.close();
    const past = await world.book(customer, { plate: 'QAB2' });
    await world.move(past, ['cancelled']);
    await world.move(booking, ['received_at_port']);
    await world.addNote(booking, 'Keys received');
    await world.move(booking, ['dispatched']);
    const { state, version } = savedByFormat1[KEY];
    const seen = { ...state.seen, [booking.id]: 'received_at_port', [past.id]: 'cancelled' };
    user.device().storage.set(KEY, JSON.stringify({ version, state: { ...state, seen } }));

    await user.open();
    await seeNotifications(user, booking, ['Note from the port', 'Dispatched']);
    // The fixture's own booking is unknown to this server, and is asked for only once.
    await eventually(() => expect(saved(user).seen).toEqual({ [booking.id]: 4 }));
    expect(saved(user).installId).toBe(state.installId);
  },

  async 'ended bookings are remembered up to a limit, and a slow list brings none back'({ user }) {
    const { bookingsWithNews, stopFollowing } = require('../src/notifier/news');
    const rows = Array.from({ length: 150 }, (_, index) => ({ id: `b${index}`, revision: 2 }));
    expect(bookingsWithNews(rows)).toEqual([]);
    await Promise.all(bookingsWithNews([]).map(stopFollowing));
    expect(bookingsWithNews(rows.slice(-1))).toEqual([]);
    expect(saved(user).seen).toEqual({});
    expect(saved(user).ended).toHaveLength(100);
  },
});
