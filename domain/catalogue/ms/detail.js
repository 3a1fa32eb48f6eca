import { common } from './common.js';

export const detail = {
  title: 'Tempahan anda',
  titleFor: (booking) => `Tempahan ${booking.plate}`,
  copyLabel: 'Salin ID tempahan',
  copied: 'ID tempahan disalin',
  quoted: 'Tambang dipersetujui',
  timeline: 'Garis masa',
  timeZone: 'Waktu Malaysia',
  stages: {
    confirmed: 'Ditempah',
    received_at_port: 'Di yad',
    dispatched: 'Di laut',
    arrived: 'Tiba',
    collected: 'Diambil',
  },
  progress: (number, count, stage) => `Peringkat ${number} daripada ${count}: ${stage}`,
  vehicleAndFare: 'Kenderaan dan tambang',
  next: {
    confirmed: (booking) =>
      `Seterusnya: bawa kenderaan anda ke ${common.origin(booking.route_id)} pada ${common.date(booking.dropoff_date)} dan berikan ID tempahan anda.`,
    received_at_port: (booking) =>
      `Seterusnya: kami memuatkan kenderaan anda dan belayar ke ${common.destination(booking.route_id)}.`,
    dispatched: (booking) =>
      `Seterusnya: kapal berlabuh di ${common.destination(booking.route_id)}.`,
    arrived: (booking) =>
      booking.collector_name
        ? `Seterusnya: anda atau ${booking.collector_name} boleh mengambil kenderaan di ${common.destination(booking.route_id)}.`
        : `Seterusnya: ambil sendiri kenderaan anda di ${common.destination(booking.route_id)}, atau namakan wakil pengambilan.`,
    collected: () => 'Penghantaran ini telah selesai. Selamat memandu!',
    cancelled: () =>
      'Tempahan ini tidak diteruskan. Anda boleh menempah semula pada bila-bila masa.',
  },
};
