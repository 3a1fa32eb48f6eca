import { common } from './common.js';

export const staff = {
  queue: {
    title: 'Giliran kaunter',
    state: 'Status',
    allStates: 'Semua status',
    allRoutes: 'Semua laluan',
    empty: 'Tiada tempahan ditemui',
    emptyBody:
      'Tempahan baharu muncul di sini secara automatik. Jika tempahan yang dicari tiada, semak carian dan penapis.',
  },

  update: {
    title: 'Kemas kini tempahan',
    call: (phone) => `Hubungi ${phone}`,
    nextState: 'Status seterusnya',
    noteHint: 'Pelanggan dapat melihat nota ini.',
    save: 'Simpan kemas kini',
    confirmTitle: (status) => `Tandakan sebagai ${common.statuses[status]}?`,
    confirmBody: (booking) =>
      `${booking.booking_code}, plat ${booking.plate}. Pelanggan akan melihatnya, dan tindakan ini muktamad.`,
    confirm: 'Ya, simpan',
    keep: 'Kembali semula',
    saved: (status) => `Disimpan sebagai ${common.statuses[status]}`,
    overtaken: (status) => `Tidak disimpan: status tempahan ini kini ${common.statuses[status]}.`,
    finished: 'Tempahan ini telah tamat dan tidak boleh dikemas kini lagi.',
  },

  deletions: {
    title: 'Permohonan pemadaman',
    empty: 'Tiada permohonan tertunggak',
    emptyBody: 'Pelanggan yang memohon pemadaman data disenaraikan di sini.',
    asked: (instant) => `Dimohon pada ${common.instant(instant)}`,
    reason: 'Sebab',
    heldUp: 'Pelanggan ini mempunyai penghantaran aktif, jadi permohonan perlu ditangguhkan.',
    complete: 'Selesaikan pemadaman',
    confirmTitle: 'Padam pelanggan ini?',
    confirmBody: (name) => `Akaun dan tempahan ${name} akan dipadam secara kekal.`,
    confirm: 'Ya, padam',
    keep: 'Bukan sekarang',
    deleted: (name) => `Data ${name} telah dipadam`,
    withdrawn: (name) => `Tidak dipadam: ${name} telah menarik balik permohonannya`,
    subject: (name) => `pemadaman data ${name}`,
  },
};
