import { common } from './common.js';

export const deletion = {
  title: 'Pemadaman data',
  warning: 'Data yang dipadam tidak dapat dipulihkan',
  removed: [
    'Nama, e-mel, nombor telefon bimbit dan kata laluan anda',
    'Tempahan terdahulu anda, berserta nombor plat, nota dan garis masanya',
    'Nama dan nombor telefon setiap wakil yang anda namakan, serta rekod kami tentang siapa yang mengambil kenderaan',
    'Tetapan bahasa dan e-mel anda, serta kemas kini yang belum dihantar',
  ],
  removedIntro: 'Kami akan memadam:',
  processTitle: 'Caranya',
  process:
    'Anda menghantar permohonan dan kakitangan kami menyelesaikannya. Sementara itu, akaun anda berfungsi seperti biasa. Permohonan tidak dapat diselesaikan selagi anda mempunyai penghantaran aktif. Setelah selesai, anda akan dilog keluar daripada semua peranti.',
  submit: 'Hantar permohonan',
  confirmTitle: 'Mohon pemadaman data anda?',
  confirmBody: 'Anda boleh menarik balik permohonan selagi kakitangan kami belum menyelesaikannya.',
  confirm: 'Ya, mohon pemadaman',
  keep: 'Kekalkan data saya',
  received: 'Permohonan pemadaman diterima',
  subject: 'permohonan pemadaman anda',
  withdraw: 'Tarik balik permohonan',
  withdrawn: 'Permohonan pemadaman telah ditarik balik',
  withdrawalSubject: 'penarikan balik permohonan pemadaman anda',
  done: 'Data anda telah dipadam',
  doneBody: 'Akaun anda telah ditutup, dan tiada data anda yang tinggal pada peranti ini.',
  accessRemoved: 'Akses anda telah ditamatkan',
  accessRemovedBody:
    'Akaun kakitangan anda telah ditutup. Jika ini satu kesilapan, hubungi pengendali perkhidmatan.',
  pending: 'Permohonan anda menunggu tindakan',
  pendingSince: (instant) =>
    `Dihantar pada ${common.instant(instant)}. Kakitangan kami akan menyelesaikannya.`,
  heldUp:
    'Anda mempunyai penghantaran aktif. Pemadaman ditangguhkan sehingga kenderaan diambil atau tempahan dibatalkan.',
};
