import { DROPOFF_DAYS_AHEAD } from '../../dates.js';
import { formatPrice } from '../../money.js';

export const routeStep = {
  from: (price) => `from ${price}`,
  arrow: '→',
  lowest: ({ vehicleType, price }) =>
    `${vehicleType === 'car' ? 'Cars' : 'Motorcycles'} from ${formatPrice(price)}`,
  closed: 'Closed to new bookings',
  noFares: 'No fares on this route yet',
  date: 'Preferred drop-off date',
  dateHint: `From tomorrow, up to ${DROPOFF_DAYS_AHEAD} days ahead`,
};
