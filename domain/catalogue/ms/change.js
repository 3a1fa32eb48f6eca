import { formatPrice } from '../../money.js';
import { common } from './common.js';

export const change = {
  action: 'Ubah tempahan',
  title: 'Ubah tempahan',
  intro: 'ID tempahan tidak berubah. Tambang juga kekal, kecuali jika kelas saiz diubah.',
  fixed: 'Laluan atau jenis kenderaan yang berbeza memerlukan tempahan baharu.',
  nothing: (status) =>
    `Status tempahan ini ialah ${common.statuses[status]}, jadi tiada apa-apa yang boleh diubah di sini.`,
  save: 'Simpan perubahan',
  saved: (booking) => `Perubahan pada ${booking.plate} disimpan`,
  subject: (booking) => `perubahan pada ${booking.plate}`,
  fareKept: 'Tambang tidak berubah',
  fareWas: (price) => `Tambang baharu, sebelumnya ${formatPrice(price)}`,

  reprice: {
    title: 'Kelas baharu, tambang baharu',
    body: (booking) => `${booking.plate} akan dikenakan tambang semasa bagi kelas baharunya.`,
    was: (sizeClass) => `Lama: ${common.sizeClasses[sizeClass]}`,
    now: (sizeClass) => `Baharu: ${common.sizeClasses[sizeClass]}`,
    confirm: (price) => `Ubah dengan tambang ${formatPrice(price)}`,
    keep: 'Tidak jadi',
  },

  meanwhile: {
    title: 'Tempahan ini baru sahaja diubah',
    body: 'Butiran yang anda masukkan belum disimpan. Semak dahulu perubahannya:',
    status: (status) => `Statusnya kini ${common.statuses[status]}`,
    action: 'Sudah disemak, teruskan',
  },

  leave: {
    title: 'Keluar tanpa menyimpan?',
    body: 'Tempahan akan kekal seperti sedia ada.',
    confirm: 'Ya, keluar',
    keep: 'Teruskan mengubah',
  },

  collector: {
    title: 'Siapa yang mengambil',
    you: 'Anda. Ketik untuk menamakan wakil.',
    youOr: (name) => `Anda atau ${name}`,
    intro:
      'Kenderaan boleh diambil oleh anda, atau oleh wakil yang anda namakan di sini. Maklumkan kepada wakil anda bahawa nama dan nombor telefonnya telah diberikan kepada kami.',
    name: 'Nama penuh wakil',
    phone: 'Nombor telefon bimbit wakil',
    remove: 'Padam nama wakil',
  },
};
