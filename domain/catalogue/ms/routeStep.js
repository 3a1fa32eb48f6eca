import { DROPOFF_DAYS_AHEAD } from '../../dates.js';
import { formatPrice } from '../../money.js';

export const routeStep = {
  from: (price) => `dari ${price}`,
  arrow: '→',
  lowest: ({ vehicleType, price }) =>
    `${vehicleType === 'car' ? 'Kereta' : 'Motosikal'} dari ${formatPrice(price)}`,
  closed: 'Ditutup untuk tempahan baharu',
  noFares: 'Belum ada tambang untuk laluan ini',
  date: 'Tarikh serahan pilihan anda',
  dateHint: `Mulai esok, sehingga ${DROPOFF_DAYS_AHEAD} hari dari sekarang`,
};
