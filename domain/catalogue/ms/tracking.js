import { common } from './common.js';

export const tracking = {
  home: {
    greeting: (name) => `Hai, ${name}`,
    newShipment: 'Penghantaran baharu',
    active: 'Penghantaran aktif',
    empty: 'Tiada penghantaran aktif',
    emptyBody:
      'Ketik Penghantaran baharu untuk menghantar kereta atau motosikal anda. Tambang dipaparkan sebelum anda mengesahkan tempahan.',
  },

  history: {
    title: 'Sejarah',
    tabs: { active: 'Aktif', past: 'Terdahulu' },
    search: 'Cari dengan ID tempahan atau nombor plat',
    searchExample: 'ID atau plat',
    empty: 'Belum ada penghantaran',
    emptyBody: {
      active: 'Penghantaran yang sedang berjalan disenaraikan di sini.',
      past: 'Penghantaran yang telah selesai atau dibatalkan disenaraikan di sini.',
    },
    noMatch: 'Tiada penghantaran yang sepadan',
    noMatchBody: 'Semak ID tempahan atau nombor plat, atau lihat tab yang satu lagi.',
  },

  detail: {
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
  },

  cancel: {
    action: 'Batalkan tempahan',
    title: 'Batalkan tempahan ini?',
    body: (booking) => `${booking.plate} tidak akan dihantar. Tindakan ini muktamad.`,
    confirm: 'Ya, batalkan',
    keep: 'Kekalkan tempahan',
    done: 'Tempahan dibatalkan',
    subject: (booking) => `pembatalan ${booking.plate}`,
    byPort: 'Pelabuhan telah pun membatalkan tempahan ini.',
    elsewhere: 'Tempahan ini telah pun dibatalkan daripada akaun anda.',
    tooLate: (status) => `Tidak dibatalkan: status tempahan ini kini ${common.statuses[status]}.`,
  },
};
