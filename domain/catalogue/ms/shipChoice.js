import { common } from './common.js';

const { day, origin, shortDate } = common;

export const shipChoice = {
  title: 'Atau pilih kapal mengikut tarikh tiba',
  arrives: ({ arrives_on }) => `Dijangka tiba ${day(arrives_on)}`,
  dropOffBy: (date) => `Serah paling lewat ${day(date)}`,
  noDayLeft: 'Sudah tiada hari untuk serahan',
  ship: ({ vessel, departs_on }) => `${vessel}, berlepas ${shortDate(departs_on)}`,
  own: 'Kapal semasa',
  full: ({ departs_on }) => `Kapal yang berlepas ${shortDate(departs_on)} sudah penuh.`,
  none: 'Belum ada kapal untuk tarikh ini. Anda masih boleh menempah, dan kami akan memaklumkan anda apabila ada kapal.',
  shut: ({ route_id, dropoff_date }) => `${origin(route_id)} tutup pada ${day(dropoff_date)}.`,
  dueWhenShut: ({ route_id, dropoff_date }) =>
    `${origin(route_id)} tutup pada tarikh serahan anda, ${day(dropoff_date)}.`,
  nearest: (date) => `Tukar kepada ${day(date)}`,
  changedTitle: 'Tarikh tiba telah berubah',
  changed: ({ was, now }) =>
    now
      ? `Tarikh yang dipaparkan tadi ialah ${day(was)}. Kenderaan anda kini dijangka tiba pada ${day(now)}.`
      : `Tarikh yang dipaparkan tadi ialah ${day(was)}, tetapi kapal itu tidak lagi dapat membawa kenderaan anda. Kami akan memaklumkan anda apabila ada kapal lain.`,
  seeShips: 'Lihat senarai kapal',
};
