import { common } from './common.js';

const entered = (time, clerk) =>
  [time && ` pada ${time}`, clerk && ` oleh ${clerk}`].filter(Boolean).join('');

export const staffUpdate = {
  title: 'Kemas kini tempahan',
  nextStatus: 'Status seterusnya',
  noteHint: 'Pelanggan dapat melihat nota ini.',
  damageHint:
    'Catat sebarang kemek, calar atau bahagian yang hilang. Pelanggan dapat melihat nota ini.',
  save: 'Simpan kemas kini',
  change: 'Ubah tempahan',
  confirmTitle: (plate, status) => `Tandakan ${plate} sebagai ${common.statuses[status]}?`,
  confirmBody: (booking) =>
    `${common.vehicleName(booking)}, tempahan ${booking.booking_code}. Pelanggan akan melihatnya, dan tindakan ini muktamad.`,
  mayCollect: 'Hanya boleh diambil oleh',
  representative: 'Wakil',
  handover: {
    toOwner: 'Ya, diambil oleh pemilik',
    toRepresentative: (name) => `Ya, diambil oleh ${name}`,
    keys: 'Kekunci Enter merekodkan wakil, dan Shift+Enter merekodkan pemilik.',
  },
  confirm: 'Ya, simpan',
  keep: 'Tidak jadi',
  subject: (plate, status) => `${plate} sebagai ${common.statuses[status]}`,
  saved: (plate, status) => `${plate} disimpan sebagai ${common.statuses[status]}`,
  moved: (status) =>
    `Tempahan ini telah dikemas kini dari skrin lain. Statusnya kini ${common.statuses[status]}.`,
  overtaken: (status) => `Tidak disimpan: status tempahan ini kini ${common.statuses[status]}.`,
  alreadyDone: (status) =>
    `Sudah dibuat: tempahan ini telah ditandakan sebagai ${common.statuses[status]} dari skrin lain.`,
  changed:
    'Tempahan ini diubah semasa anda membukanya. Semak dahulu, kemudian pilih status seterusnya.',
  changedUnsaved:
    'Tidak disimpan: tempahan ini baru sahaja diubah. Semak dahulu, kemudian pilih status seterusnya.',
  why: {
    alreadyReceived: (time, clerk) => `Sudah diterima${entered(time, clerk)}`,
    alreadyCollected: (time, clerk) => `Sudah diambil${entered(time, clerk)}`,
    leavesElsewhere: (routeId) => `Kenderaan ini berlepas dari ${common.origin(routeId)}`,
    waitsElsewhere: (routeId) => `Kenderaan ini sedang menunggu kapal di ${common.origin(routeId)}`,
    arrivedElsewhere: (routeId) => `Kenderaan ini perlu diambil di ${common.destination(routeId)}`,
    atSea: (date) => (date ? `Di laut sehingga ${date}` : 'Di laut, tanpa tarikh tiba'),
    cancelled: 'Tempahan ini telah dibatalkan',
  },
  early: (date) => `Datang awal: tarikh serahannya ${date}.`,
  unsentNote: (note) => `Nota anda tidak dihantar: “${note}”`,
  finished: 'Tempahan ini telah tamat dan tidak boleh dikemas kini lagi.',

  sendNote: 'Hantar nota sahaja',
  noteSubject: (plate) => `nota untuk ${plate}`,
  noteSent: (plate) => `Nota ditambah untuk ${plate}`,
  noteKept: (plate) =>
    `Nota anda untuk ${plate} belum dihantar. Buka tempahan itu untuk menyelesaikannya.`,
  leave: {
    title: 'Keluar tanpa menghantar nota?',
    body: 'Nota yang anda taip akan hilang.',
    confirm: 'Ya, keluar',
    keep: 'Kekalkan nota',
  },
  withdrawal: {
    action: 'Tarik balik nota',
    spokenAction: (note) => `Tarik balik nota: ${note}`,
    title: (plate) => `Tarik balik nota ini untuk ${plate}?`,
    body: 'Teksnya dipadam, dan pelanggan akan melihat bahawa satu nota telah ditarik balik. E-mel yang sudah dihantar tidak boleh ditarik balik.',
    confirm: 'Ya, tarik balik',
    subject: (plate) => `penarikan balik nota untuk ${plate}`,
    done: (plate) => `Nota untuk ${plate} telah ditarik balik`,
  },

  sailing: 'Pelayaran',
  expectedSailing: 'Pelayaran yang dijangka',
  noShip: 'Pelayaran tidak dinyatakan, jadi pelanggan tidak akan mendapat tarikh tiba.',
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
