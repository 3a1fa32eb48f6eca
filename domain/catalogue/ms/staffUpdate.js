import { common } from './common.js';

export const staffUpdate = {
  title: 'Kemas kini tempahan',
  nextState: 'Status seterusnya',
  noteHint: 'Pelanggan dapat melihat nota ini.',
  save: 'Simpan kemas kini',
  change: 'Ubah tempahan',
  confirmTitle: (plate, status) => `Tandakan ${plate} sebagai ${common.statuses[status]}?`,
  confirmBody: (booking) =>
    `${common.vehicleName(booking)}, tempahan ${booking.booking_code}. Pelanggan akan melihatnya, dan tindakan ini muktamad.`,
  mayCollect: 'Hanya boleh diambil oleh',
  namedCollector: 'Wakil pengambilan',
  confirm: 'Ya, simpan',
  keep: 'Tidak jadi',
  subject: (plate, status) => `${plate} sebagai ${common.statuses[status]}`,
  saved: (plate, status) => `${plate} disimpan sebagai ${common.statuses[status]}`,
  moved: (status) =>
    `Tempahan ini telah dikemas kini dari skrin lain. Statusnya kini ${common.statuses[status]}.`,
  overtaken: (status) => `Tidak disimpan: status tempahan ini kini ${common.statuses[status]}.`,
  alreadyDone: (status) =>
    `Sudah dibuat: tempahan ini telah ditandakan sebagai ${common.statuses[status]} dari skrin lain.`,
  unsentNote: (note) => `Nota anda tidak dihantar: “${note}”`,
  finished: 'Tempahan ini telah tamat dan tidak boleh dikemas kini lagi.',

  sendNote: 'Hantar nota sahaja',
  noteSubject: (plate) => `nota untuk ${plate}`,
  noteSent: (plate) => `Nota ditambah untuk ${plate}`,

  sailing: 'Pelayaran',
  noSailing: 'Tidak dinyatakan',
  sailingName: (sailing) => `${sailing.vessel}, ${common.shortDate(sailing.departs_on)}`,
  changeSailing: 'Pindah ke pelayaran lain',
  changeSailingBody: (plate) =>
    `Untuk kenderaan yang tertinggal kapal. Pelanggan akan dimaklumkan tentang tarikh baharu bagi ${plate}.`,
  confirmMove: 'Ya, pindahkan',
  sailingChanged: (plate, vessel) => `${plate} kini di atas kapal ${vessel}`,

  wrongClass: (booking, usual) =>
    `Ditempah dalam kelas ${common.sizeClasses[booking.size_class]}, tetapi model ini biasanya dihantar dalam kelas ${common.sizeClasses[usual]}.`,
  correctClass: (usual) => `Betulkan kepada ${common.sizeClasses[usual]}`,
  corrected: (plate, usual) => `${plate} kini ditempah dalam kelas ${common.sizeClasses[usual]}`,
};
