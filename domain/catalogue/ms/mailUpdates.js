import { CODES_A_DAY, RESET_CODE_MINUTES } from '../../account.js';

export const mailUpdates = {
  title: 'Kemas kini melalui e-\u2060mel', // A word joiner keeps "e-mel" on one line.
  on: 'Dihidupkan. Biasanya diterima dalam beberapa minit.',
  off: 'Dimatikan. Hidupkan untuk menerima kemas kini dalam beberapa minit, walaupun aplikasi ditutup.',
  offer: 'Dapatkan kemas kini melalui e-mel',
  why: 'Ketahui kelewatan atau ketibaan walaupun aplikasi ditutup',
  what: 'Kami menghantar e-mel bagi setiap perubahan status, pembetulan, nota atau tarikh baharu daripada pihak pelabuhan, biasanya dalam beberapa minit. E-mel pertama menyatakan status tempahan aktif anda.',
  confirmFirst: (email) =>
    `Untuk mengesahkan alamat anda, kami akan menghantar kod ke ${email} terlebih dahulu.`,
  send: 'Hantar kod',
  haveCode: 'Saya sudah ada kod',
  enterCode: (email) =>
    `Semak peti masuk ${email}, termasuk folder spam. Kod itu sah selama ${RESET_CODE_MINUTES} minit.`,
  code: 'Kod daripada e-mel',
  limits: `Kami menghantar paling banyak satu kod seminit dan ${CODES_A_DAY} kod sehari.`,
  resent: 'Kod baharu telah diminta',
  turnOn: 'Hidupkan kemas kini',
  turnOff: {
    title: 'Matikan kemas kini melalui e-mel?',
    body: 'Kami akan berhenti menghantar e-mel tentang penghantaran anda. Kod baharu diperlukan untuk menghidupkannya semula.',
    confirm: 'Ya, matikan',
    keep: 'Jangan matikan',
  },
  inThisLanguage: 'Terima e-mel dalam Bahasa Melayu',
  languageNow: 'E-mel anda kini dalam bahasa Inggeris.',
  nowOn: 'Kemas kini melalui e-mel dihidupkan',
  nowOff: 'Kemas kini melalui e-mel dimatikan',
  codeSubject: 'permintaan kod anda',
  onSubject: 'menghidupkan kemas kini melalui e-mel',
  offSubject: 'mematikan kemas kini melalui e-mel',
};
