import { formatPrice } from '../../money.js';
import { common } from './common.js';

export const change = {
  action: 'Ubah tempahan',
  title: 'Ubah tempahan',
  intro: 'ID tempahan tidak berubah. Tambang juga kekal, kecuali jika kelas saiz diubah.',
  fixed: 'Laluan atau jenis kenderaan yang lain memerlukan tempahan baharu.',
  nothing: (status) =>
    `Status tempahan ini ${common.statuses[status]}, jadi tiada apa yang boleh diubah di sini.`,
  save: 'Simpan perubahan',
  saved: (booking) => `Perubahan pada ${booking.plate} disimpan`,
  subject: (booking) => `perubahan pada ${booking.plate}`,
  fareKept: 'Tambang, seperti sebut harga',
  fareWas: (price) => `Tambang baharu, sebelumnya ${formatPrice(price)}`,

  reprice: {
    title: 'Kelas baharu, tambang baharu',
    body: (booking) => `${booking.plate} akan dikenakan tambang semasa bagi kelas baharunya.`,
    was: (sizeClass) => `Lama: ${common.sizeClasses[sizeClass]}`,
    now: (sizeClass) => `Baharu: ${common.sizeClasses[sizeClass]}`,
    confirm: (price) => `Ubah pada ${formatPrice(price)}`,
    keep: 'Kembali menyunting',
  },

  meanwhile: {
    title: 'Tempahan ini baru sahaja diubah',
    body: 'Apa yang anda isi belum disimpan. Semak dahulu perubahannya:',
    status: (status) => `Statusnya kini ${common.statuses[status]}`,
    action: 'Sudah disemak, teruskan',
  },

  leave: {
    title: 'Keluar tanpa menyimpan?',
    body: 'Tempahan akan kekal seperti sedia ada.',
    confirm: 'Ya, keluar',
    keep: 'Terus menyunting',
  },

  collector: {
    title: 'Siapa yang mengambil',
    you: 'Anda. Ketik untuk menamakan wakil.',
    youOr: (name) => `Anda atau ${name}`,
    intro:
      'Pelabuhan memberikan kenderaan kepada anda, atau kepada wakil yang anda namakan di sini. Maklumkan kepadanya bahawa anda telah memberi kami nama dan nombornya.',
    name: 'Nama penuh wakil',
    phone: 'Nombor telefon bimbit wakil',
    remove: 'Buang wakil pengambilan',
  },
};
