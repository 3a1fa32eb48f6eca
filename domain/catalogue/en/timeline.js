import { common } from './common.js';

const { labels } = common;

export const timeline = {
  titles: {
    amended: 'Booking changed',
    collector: 'Collector changed',
    collectorNamed: 'Collector named',
    collectorRemoved: 'Collector removed',
    moved: 'Moved to another ship',
    note: 'Note from the port',
    schedule: 'Sailing changed',
    delayed: 'Arrival delayed',
    other: 'Update',
  },
  fields: {
    vessel: 'Ship',
    departs_on: 'Departure',
    arrives_on: 'Arrival',
    dropoff_date: labels.dropoff,
    plate: labels.plate,
    make: labels.make,
    model: labels.model,
    colour: labels.colour,
    size_class: labels.sizeClass,
    quoted_price_myr: labels.fare,
    note: labels.note,
    collector_name: 'Collector',
    collector_phone: "Collector's number",
  },
  changed: (field, from, to) => `${field}: ${from} → ${to}`,
  added: (field, value) => `${field}: ${value}`,
  removed: (field) => `${field}: removed`,
  by: { you: 'By you', customer: 'By the customer', port: 'By the port' },
};
