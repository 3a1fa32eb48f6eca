import { unbroken } from '../../text.js';
import { common } from './common.js';

const { date, shortDate } = common;
const wholeDate = (day) => unbroken(shortDate(day));

export const arrival = {
  sentences: {
    missed: (arrival) => `Kenderaan anda sepatutnya diserahkan pada ${date(arrival.date)}.`,
    expected: ({ sailing }) =>
      `Dijangka dihantar dengan kapal ${sailing.vessel}, berlepas ${wholeDate(sailing.departs_on)}, tiba sekitar ${wholeDate(sailing.arrives_on)}`,
    aboard: ({ sailing }) =>
      `Di atas kapal ${sailing.vessel}, tiba sekitar ${shortDate(sailing.arrives_on)}`,
    late: ({ sailing }) =>
      `${sailing.vessel} sepatutnya tiba pada ${wholeDate(sailing.arrives_on)}. Pelabuhan belum memberikan tarikh baharu.`,
    ready: (arrival) => `Tiba pada ${date(arrival.date)}`,
  },
  headlines: {
    // These two are headed by their date.
    expected: undefined,
    aboard: undefined,
    missed: 'Terlepas tarikh serahan',
    late: 'Kapal lewat',
    ready: 'Sedia diambil',
  },
  aboard: (vessel) => `Di atas kapal ${vessel}`,
  arrives: 'Tiba sekitar',
  earlier: (day) => `sebelumnya ${shortDate(day)}`,
  changed: (day, earlier) => `${shortDate(day)} (sebelumnya ${shortDate(earlier)})`,
  due: (day) => `sepatutnya ${shortDate(day)}`,
  newDate: 'Pilih tarikh baharu',
};
