import { common } from './common.js';

const { origin, destination } = common;

export const detail = {
  title: 'Tempahan anda',
  titleFor: (booking) => `Tempahan ${booking.plate}`,
  copyLabel: 'Salin ID tempahan',
  copied: 'ID tempahan disalin',
  qr: {
    show: 'Tunjukkan kod QR',
    title: 'Tunjukkan di kaunter',
    picture: (code) => `Kod QR bagi ID tempahan ${code}`,
  },
  quoted: 'Tambang dipersetujui',
  particulars: ({ size_class, colour }) =>
    `${common.sizeClasses[size_class]} · ${common.paint(colour)}`,
  ownNote: (note) => `Nota anda: ${note}`,
  timeline: 'Garis masa',
  timeZone: 'Waktu Malaysia',
  byClerk: (name) => `Oleh ${name}`,
  enteredBy: (name) => `Status itu dimasukkan oleh ${name}`,
  stages: {
    confirmed: 'Disahkan',
    received_at_port: 'Diterima',
    dispatched: 'Berlepas',
    arrived: 'Tiba',
    collected: 'Diambil',
  },
  progress: (number, count, stage) => `Peringkat ${number} daripada ${count}: ${stage}`,
  next: {
    confirmed: ({ route_id, dropoff_date }) =>
      `Seterusnya: bawa kenderaan dan ID tempahan anda ke ${origin(route_id)} pada ${common.date(dropoff_date)}.`,
    received_at_port: ({ route_id }) =>
      `Seterusnya: kami memuatkan kenderaan anda dan belayar ke ${destination(route_id)}.`,
    dispatched: ({ route_id }) => `Seterusnya: kapal berlabuh di ${destination(route_id)}.`,
    arrived: ({ route_id, collector_name }) =>
      collector_name
        ? `Seterusnya: anda atau ${collector_name} boleh mengambil kenderaan di ${destination(route_id)}.`
        : `Seterusnya: ambil sendiri kenderaan anda di ${destination(route_id)}, atau namakan wakil.`,
  },
  ended: {
    collected: {
      plain: 'Penghantaran ini telah selesai. Selamat memandu!',
      call: (whom) => `Ada kerosakan atau barang yang hilang? Hubungi ${whom}.`,
    },
    cancelled: {
      plain: 'Anda boleh menempah semula pada bila-bila masa.',
      call: (whom) => `Ada pertanyaan? Hubungi ${whom}.`,
    },
  },
  us: 'kami',
  another: 'Hantar kenderaan lain',
  share: {
    action: 'Kongsi',
    why: 'Dengan orang yang pergi ke pelabuhan',
    copied: 'Butiran disalin. Tampalkannya dalam mesej.',
    failed: 'Butiran tidak dapat dikongsi. Sila cuba lagi.',
    fact: (label, value) => `${label}: ${value}`,
    dropOffOn: (day) => `Serahkan pada ${common.date(day)}`,
    notYet: 'Belum sedia untuk diambil',
  },
};
