import { formatPrice } from '../../money.js';

export const fareCheck = {
  title: 'Semak tambang',
  whereTo: 'Hendak dihantar ke mana?',
  book: 'Tempah sekarang',
  carried: 'Tambang anda',
  remove: 'Buang tambang ini',
  moved: (was) => `Tambang ini telah berubah. Sebelum ini ${formatPrice(was)}.`,
  closed: 'Laluan ditutup',
};
