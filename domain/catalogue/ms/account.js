import {
  CODE_TRIES,
  CODES_A_DAY,
  LONG_CODE_HOURS,
  PASSWORD_LENGTH,
  RESET_CODE_MINUTES,
} from '../../account.js';
import { common } from './common.js';

export const account = {
  welcome: {
    title: 'Kenderaan anda,\nke seberang laut',
    body: 'Hantar kereta atau motosikal anda antara Pelabuhan Klang dengan Kota Kinabalu atau Kuching. Semak tambang dahulu, kemudian jejaki kenderaan anda sehingga diambil.',
  },

  auth: {
    signIn: 'Log masuk',
    signUp: 'Daftar akaun',
    signInGreeting: 'Selamat kembali',
    signUpGreeting: 'Selamat datang',
    toSignUp: 'Pengguna baharu? Daftar akaun',
    toSignIn: 'Sudah ada akaun? Log masuk',
    forgot: 'Lupa kata laluan?',
    phoneExample: 'cth. 012-345 6789',
    emailExample: 'nama@example.com',
    passwordHint: `Sekurang-kurangnya ${PASSWORD_LENGTH.least} aksara`,
    signUpSubject: (email) => `akaun baharu untuk ${email}`,
    alreadyYours: 'Jika akaun itu milik anda, sila log masuk.',
    expired: 'Sesi anda telah tamat. Log masuk semula untuk meneruskan.',
  },

  forget: {
    action: 'Buang butiran pada peranti ini',
    title: 'Buang butiran anda?',
    body: 'E-mel yang disimpan dan sebarang tempahan yang belum selesai akan dibuang daripada peranti ini. Akaun anda dan tempahannya tidak terjejas.',
    confirm: 'Ya, buang',
    keep: 'Kekalkan',
    done: 'Butiran anda telah dibuang daripada peranti ini',
  },

  password: {
    title: 'Tukar kata laluan',
    body: 'Anda kekal log masuk di sini, dan akan dilog keluar daripada peranti anda yang lain.',
    current: 'Kata laluan semasa',
    new: 'Kata laluan baharu',
    save: 'Simpan kata laluan',
    done: 'Kata laluan telah ditukar',
    subject: 'kata laluan baharu anda',
  },

  forgot: {
    title: 'Lupa kata laluan',
    body: 'Masukkan e-mel akaun anda. Kami akan menghantar kod untuk menetapkan kata laluan baharu.',
    haveCode: 'Saya sudah ada kod',
    send: 'Hantar kod',
  },

  reset: {
    title: 'Tetapkan kata laluan baharu',
    body: (email) =>
      `Jika ${email} mempunyai akaun, kodnya dihantar melalui e-mel dan sah selama ${RESET_CODE_MINUTES} minit.`,
    code: 'Kod daripada e-mel',
    limits: `Setiap kod dihadkan kepada ${CODE_TRIES} cubaan yang salah. Kami menghantar paling banyak satu kod seminit dan ${CODES_A_DAY} kod sehari. Jika melebihi had itu, masukkan kod panjang daripada e-mel yang diterima dalam ${LONG_CODE_HOURS} jam yang lalu.`,
    alreadySet: 'Jika anda sudah menyimpan kata laluan baharu, gunakannya untuk log masuk.',
    resend: 'Hantar kod baharu',
    resent: (email) => `Kod baharu telah diminta untuk ${email}`,
    done: 'Kata laluan telah ditukar. Anda sudah log masuk.',
  },

  profile: {
    title: 'Profil',
    roles: { customer: 'Pelanggan', staff: 'Kakitangan pelabuhan' },
    details: 'Butiran anda',
    emailFixed: 'Alamat ini digunakan untuk log masuk dan tidak boleh ditukar.',
    save: 'Simpan perubahan',
    saved: 'Profil disimpan',
    subject: 'perubahan pada profil anda',
    privacy: 'Notis privasi',
    deletion: 'Mohon pemadaman data',
    deletionPending: 'Permohonan sedang diproses',
    signOut: 'Log keluar',
    signOutTitle: 'Log keluar?',
    signOutBody: 'Tempahan anda yang belum selesai akan dibuang daripada peranti ini.',
    signOutConfirm: 'Ya, log keluar',
    signOutKeep: 'Kekal log masuk',
  },

  deletion: {
    title: 'Pemadaman data',
    warning: 'Data yang dipadam tidak dapat dipulihkan',
    removed: [
      'Nama, e-mel, nombor telefon bimbit dan kata laluan anda',
      'Tempahan terdahulu anda, berserta nombor plat, nota dan garis masanya',
      'Nama dan nombor telefon setiap wakil pengambilan yang anda namakan',
      'Tetapan bahasa dan e-mel anda, serta kemas kini yang belum dihantar',
    ],
    removedIntro: 'Kami akan memadam:',
    processTitle: 'Caranya',
    process:
      'Anda menghantar permohonan dan kakitangan kami menyelesaikannya. Sementara itu, akaun anda berfungsi seperti biasa. Permohonan tidak dapat diselesaikan selagi anda mempunyai penghantaran aktif. Setelah selesai, anda akan dilog keluar daripada semua peranti.',
    submit: 'Hantar permohonan',
    confirmTitle: 'Mohon pemadaman data anda?',
    confirmBody:
      'Anda boleh menarik balik permohonan selagi kakitangan kami belum menyelesaikannya.',
    confirm: 'Ya, mohon pemadaman',
    keep: 'Kekalkan data saya',
    received: 'Permohonan pemadaman diterima',
    subject: 'permohonan pemadaman anda',
    withdraw: 'Tarik balik permohonan',
    withdrawn: 'Permohonan pemadaman telah ditarik balik',
    withdrawalSubject: 'penarikan balik permohonan pemadaman anda',
    done: 'Data anda telah dipadam',
    doneBody: 'Akaun anda telah ditutup, dan tiada data anda yang tinggal pada peranti ini.',
    pending: 'Permohonan anda sedang diproses',
    pendingSince: (instant) =>
      `Dihantar pada ${common.instant(instant)}. Kakitangan kami akan menyelesaikannya.`,
    heldUp:
      'Anda mempunyai penghantaran aktif. Pemadaman ditangguhkan sehingga kenderaan diambil atau tempahan dibatalkan.',
  },
};
