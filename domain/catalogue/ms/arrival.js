import { common } from './common.js';

const { date, shortDate } = common;

export const arrival = {
  sentences: {
    missed: (arrival) => `Kenderaan anda sepatutnya diserahkan pada ${date(arrival.date)}.`,
    expected: ({ sailing }) =>
      `Dijangka berlepas ${shortDate(sailing.departs_on)} dengan kapal ${sailing.vessel}, dan tiba ${shortDate(sailing.arrives_on)}`,
    late_leaving: ({ sailing }) =>
      `${sailing.vessel} sepatutnya berlepas pada ${shortDate(sailing.departs_on)}. Kenderaan anda masih dijangka dibawa dengan kapal ini.`,
    no_ship: () => 'Tiada tarikh tiba buat masa ini. Kami akan memaklumkan anda apabila ada kapal.',
    aboard: ({ sailing }) =>
      `Di atas kapal ${sailing.vessel}, dijangka tiba ${shortDate(sailing.arrives_on)}`,
    late: ({ sailing }) =>
      `${sailing.vessel} sepatutnya tiba pada ${shortDate(sailing.arrives_on)}. Pihak pelabuhan belum memberikan tarikh baharu.`,
    ready: (arrival) => `Tiba pada ${date(arrival.date)}`,
  },
  headlines: {
    missed: 'Terlepas tarikh serahan',
    late_leaving: 'Lewat berlepas',
    no_ship: 'Menunggu kapal',
    late: 'Lewat tiba',
    ready: 'Sedia diambil',
  },
  ship: {
    expected: ({ vessel, departs_on }) => `${vessel}, berlepas ${shortDate(departs_on)}`,
    aboard: ({ vessel }) => `Di atas kapal ${vessel}`,
  },
  expected: 'Dijangka tiba',
  endedOn: { collected: 'Diambil pada', cancelled: 'Dibatalkan pada' },
  earlier: (day) => `sebelumnya ${shortDate(day)}`,
  changed: (day, earlier) => `${shortDate(day)} (sebelumnya ${shortDate(earlier)})`,
  due: (day) => `sepatutnya ${shortDate(day)}`,
  newDate: 'Pilih tarikh baharu',
};
