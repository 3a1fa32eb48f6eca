import { formatPrice } from '../../money.js';
import { unbroken } from '../../text.js';

export const fareCheck = {
  title: 'Semak tambang',
  whereTo: 'Hendak dihantar ke mana?',
  book: 'Tempah sekarang',
  carried: 'Tambang anda',
  remove: 'Buang tambang ini',
  moved: (was) => `Tambang ini telah berubah. Sebelum ini ${unbroken(formatPrice(was))}.`,
  closed: 'Laluan ditutup',
};
