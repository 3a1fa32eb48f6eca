import { formatPrice } from '../../money.js';

export const fareCheck = {
  title: 'Check a fare',
  whereTo: 'Where is it going?',
  book: 'Book this',
  carried: 'Your checked fare',
  remove: 'Remove this fare',
  moved: (was) => `This fare has changed. It was ${formatPrice(was)}.`,
  closed: 'Route closed',
};
