import { unbroken } from '../../text.js';
import { common } from './common.js';

const { date, shortDate, labels } = common;
const wholeDate = (day) => unbroken(shortDate(day));

export const timeline = {
  entries: {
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
  },

  outlook: {
    sentences: {
      missed: (outlook) => `Kenderaan anda sepatutnya diserahkan pada ${date(outlook.date)}.`,
      expected: ({ sailing }) =>
        `Dijangka dihantar dengan kapal ${sailing.vessel}, berlepas ${wholeDate(sailing.departs_on)}, tiba sekitar ${wholeDate(sailing.arrives_on)}`,
      aboard: ({ sailing }) =>
        `Di atas kapal ${sailing.vessel}, tiba sekitar ${shortDate(sailing.arrives_on)}`,
      late: ({ sailing }) =>
        `${sailing.vessel} sepatutnya tiba pada ${wholeDate(sailing.arrives_on)}. Pelabuhan belum memberikan tarikh baharu.`,
      ready: (outlook) => `Tiba pada ${date(outlook.date)}`,
    },
    headlines: { missed: 'Terlepas tarikh serahan', late: 'Kapal lewat', ready: 'Sedia diambil' },
    aboard: (vessel) => `Di atas kapal ${vessel}`,
    arrives: 'Tiba sekitar',
    earlier: (day) => `sebelumnya ${shortDate(day)}`,
    changed: (day, earlier) => `${shortDate(day)} (sebelumnya ${shortDate(earlier)})`,
    due: (day) => `sepatutnya ${shortDate(day)}`,
    newDate: 'Pilih tarikh baharu',
  },
};
