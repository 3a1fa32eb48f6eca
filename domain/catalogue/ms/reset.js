import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS, RESET_CODE_MINUTES } from '../../account.js';

export const reset = {
  title: 'Tetapkan kata laluan baharu',
  body: (email) =>
    `Jika ${email} mempunyai akaun, kodnya dihantar melalui e-mel dan sah selama ${RESET_CODE_MINUTES} minit.`,
  code: 'Kod daripada e-mel',
  limits: `Setiap kod dihadkan kepada ${CODE_TRIES} cubaan yang salah. Kami menghantar paling banyak satu kod seminit dan ${CODES_A_DAY} kod sehari. Jika melebihi had itu, masukkan kod panjang daripada e-mel yang diterima dalam ${LONG_CODE_HOURS} jam yang lalu.`,
  alreadySet: 'Jika anda sudah menyimpan kata laluan baharu, gunakannya untuk log masuk.',
  resend: 'Hantar kod baharu',
  resendIn: (seconds) => `Hantar kod baharu dalam ${seconds} saat`,
  resent: (email) => `Kod baharu telah diminta untuk ${email}`,
  done: 'Kata laluan telah ditukar. Anda sudah log masuk.',
};
