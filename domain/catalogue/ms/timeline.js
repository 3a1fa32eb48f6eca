import { common } from './common.js';

const { labels } = common;

export const timeline = {
  titles: {
    amended: 'Tempahan diubah',
    collector: 'Wakil pengambilan diubah',
    collectorNamed: 'Wakil pengambilan dinamakan',
    collectorRemoved: 'Wakil pengambilan dibuang',
    moved: 'Dipindahkan ke kapal lain',
    note: 'Nota daripada pelabuhan',
    schedule: 'Pelayaran diubah',
    delayed: 'Ketibaan lewat',
    other: 'Kemas kini',
  },
  fields: {
    vessel: 'Kapal',
    departs_on: 'Berlepas',
    arrives_on: 'Tiba',
    dropoff_date: labels.dropoff,
    plate: labels.plate,
    make: labels.make,
    model: labels.model,
    colour: labels.colour,
    size_class: labels.sizeClass,
    quoted_price_myr: labels.fare,
    note: labels.note,
    collector_name: 'Wakil pengambilan',
    collector_phone: 'Nombor telefon wakil',
  },
  changed: (field, from, to) => `${field}: ${from} → ${to}`,
  added: (field, value) => `${field}: ${value}`,
  removed: (field) => `${field}: dibuang`,
  by: { you: 'Oleh anda', customer: 'Oleh pelanggan', port: 'Oleh pelabuhan' },
};
