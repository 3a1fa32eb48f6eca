import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS } from '../../../account.js';

const inHoursOrMinutes = (minutes) =>
  minutes > 60 ? `${Math.ceil(minutes / 60)} jam` : `${minutes} minit`;

export const accounts = {
  nameTooShort: ({ least }) => `Masukkan nama penuh anda, sekurang-kurangnya ${least} aksara`,
  nameNeedsLetter: 'Nama mesti mengandungi sekurang-kurangnya satu huruf',
  email: 'Masukkan alamat e-mel seperti nama@example.com',
  passwordMissing: 'Masukkan kata laluan anda',
  passwordTooShort: ({ least }) => `Gunakan sekurang-kurangnya ${least} aksara`,
  samePassword: 'Pilih kata laluan yang berbeza daripada kata laluan semasa anda',
  commonPassword:
    'Kata laluan itu terlalu lazim untuk akaun kakitangan. Cuba beberapa perkataan yang tidak berkaitan',
  phoneMissing: 'Masukkan nombor telefon bimbit anda',
  phone: 'Masukkan nombor telefon bimbit Malaysia, seperti 012-345 6789',
  phoneCharacters: 'Masukkan satu nombor telefon bimbit, dengan angka sahaja',
  resetCode: ({ length }) => `Masukkan kod ${length} digit daripada e-mel`,
  unauthenticated: 'Sila log masuk untuk meneruskan',
  accountDeleted: 'Akaun ini telah dipadam',
  badCredentials: 'E-mel atau kata laluan tidak betul',
  tooManySignIns: ({ minutes }) =>
    `Terlalu banyak cubaan log masuk yang gagal. Cuba lagi selepas ${minutes} minit, atau gunakan "Lupa kata laluan?"`,
  forbidden: ({ role }) =>
    `Hanya akaun ${role === 'staff' ? 'kakitangan' : 'pelanggan'} boleh melakukannya`,
  emailTaken: 'Akaun dengan e-mel ini sudah wujud',
  wrongPassword: 'Itu bukan kata laluan semasa anda',
  wrongCode: `Kod itu salah atau telah tamat tempoh. Selepas ${CODE_TRIES} cubaan yang salah, minta kod baharu`,
  wrongResetCode: `Kod itu salah atau telah tamat tempoh. Selepas ${CODE_TRIES} cubaan yang salah, gunakan kod panjang daripada e-mel dalam tempoh ${LONG_CODE_HOURS} jam yang lalu`,
  tooManyCodes: ({ minutes }) =>
    `Kami menghantar paling banyak ${CODES_A_DAY} kod sehari. Cuba lagi selepas ${inHoursOrMinutes(minutes)}`,
  tooManyToday: ({ most, minutes }) =>
    `Anda telah mencapai had tempahan baharu dalam sehari (${most}). Cuba lagi selepas ${inHoursOrMinutes(minutes)}`,
  tooManyChanges: ({ role, count }) =>
    role === 'staff'
      ? `Kakitangan telah mengubah tempahan ini ${count} kali, dan ia tidak boleh diubah lagi. Statusnya masih boleh dikemas kini`
      : `Anda telah mengubah tempahan ini ${count} kali, dan ia tidak boleh diubah lagi. Sila hubungi kami untuk bantuan`,
  tooManyNotes: ({ most }) =>
    `Tempahan ini telah mencapai had ${most} nota. Nota masih boleh disertakan bersama status seterusnya`,
  deviceTokenMissing: 'Masukkan token peranti',
  accountIds: ({ most }) => `Hantar senarai yang mengandungi paling banyak ${most} ID akaun`,
  deletionNotFound: 'Permohonan pemadaman itu tidak ditemui',
  activeShipment:
    'Pelanggan ini mempunyai penghantaran aktif. Datanya boleh dipadam selepas kenderaan diambil atau tempahan dibatalkan',
};
