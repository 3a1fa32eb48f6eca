import { PASSWORD_LENGTH, RESET_CODE_LENGTH, RESET_CODE_MINUTES } from '../../account.js';
import { common } from './common.js';

export const account = {
  welcome: {
    title: 'Kenderaan anda,\nke seberang laut',
    body: 'Hantar kereta atau motosikal anda antara Pelabuhan Klang dengan Kota Kinabalu atau Kuching. Semak tambang dahulu, kemudian jejakinya sehingga anda mengambilnya.',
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
    expired: 'Sesi anda telah tamat. Log masuk semula untuk menyambung.',
  },

  forgot: {
    title: 'Lupa kata laluan',
    body: 'Masukkan e-mel akaun anda. Kami akan menghantar kod untuk menetapkan kata laluan baharu.',
    send: 'Hantar kod',
  },

  reset: {
    title: 'Tetapkan kata laluan baharu',
    body: (email) =>
      `Jika ${email} mempunyai akaun, kami telah menghantar kod ke alamat itu. Kod sah selama ${RESET_CODE_MINUTES} minit.`,
    code: `Kod ${RESET_CODE_LENGTH} digit`,
    password: 'Kata laluan baharu',
    save: 'Simpan kata laluan',
    resend: 'Hantar kod baharu',
    resent: 'Semak e-mel anda. Kami menghantar paling banyak satu kod seminit.',
    done: 'Kata laluan telah ditukar. Log masuk dengan kata laluan baharu.',
  },

  profile: {
    title: 'Profil',
    roles: { customer: 'Pelanggan', staff: 'Kakitangan pelabuhan' },
    details: 'Butiran anda',
    emailFixed: 'Anda log masuk dengan alamat ini. Ia tidak boleh ditukar.',
    save: 'Simpan perubahan',
    saved: 'Profil disimpan',
    privacy: 'Notis privasi',
    deletion: 'Mohon pemadaman data',
    deletionPending: 'Permohonan sedang diproses',
    signOut: 'Log keluar',
    signOutTitle: 'Log keluar?',
    signOutBody: 'Tempahan anda yang belum selesai akan dibuang daripada peranti ini.',
    signOutConfirm: 'Ya, log keluar',
    signOutKeep: 'Kekal log masuk',
  },

  notifications: {
    channel: 'Kemas kini penghantaran',
    hint: 'Pemberitahuan dimatikan',
    unasked:
      'Benarkan pemberitahuan untuk mengetahui perkembangan penghantaran anda. Penjejakan tetap berfungsi tanpanya.',
    denied:
      'Benarkan pemberitahuan untuk Seberang dalam tetapan anda. Penjejakan tetap berfungsi tanpanya.',
    unsupported: 'Pelayar ini tidak dapat memaparkannya. Penjejakan tetap berfungsi di sini.',
    enable: 'Benarkan pemberitahuan',
  },

  deletion: {
    title: 'Pemadaman data',
    warning: 'Tindakan ini muktamad',
    removed: [
      'Nama, e-mel, nombor telefon bimbit dan kata laluan anda',
      'Tempahan lepas anda, berserta nombor plat, nota dan garis masanya',
    ],
    removedIntro: 'Kami akan memadam:',
    processTitle: 'Caranya',
    process:
      'Anda menghantar permohonan dan kakitangan kami menyelesaikannya. Sementara itu, akaun anda berfungsi seperti biasa. Permohonan tidak dapat diselesaikan selagi anda mempunyai penghantaran aktif. Setelah selesai, anda akan dilog keluar daripada semua peranti.',
    submit: 'Hantar permohonan',
    confirmTitle: 'Minta kami memadam data anda?',
    confirmBody: 'Permohonan tidak boleh ditarik balik dalam aplikasi.',
    confirm: 'Ya, mohon pemadaman',
    keep: 'Kekalkan data saya',
    received: 'Permohonan pemadaman diterima',
    pending: 'Permohonan anda sedang diproses',
    pendingSince: (instant) =>
      `Dihantar pada ${common.instant(instant)}. Kakitangan kami akan menyelesaikannya.`,
    heldUp:
      'Anda mempunyai penghantaran aktif. Pemadaman ditangguhkan sehingga kenderaan diambil atau tempahan dibatalkan.',
  },
};
