import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS, RESET_CODE_MINUTES } from '../../account.js';

export const reset = {
  title: 'Tetapkan kata laluan baharu',
  body: (email) =>
    `Jika ${email} mempunyai akaun, kodnya dihantar melalui e-mel dan sah selama ${RESET_CODE_MINUTES} minit.`,
  code: 'Kod daripada e-mel',
  limits: `Kod tidak diterima oleh aplikasi? Gunakan kod panjang dalam e-mel kami, yang sah selama ${LONG_CODE_HOURS} jam.\nSetiap kod boleh dicuba ${CODE_TRIES} kali. Kami menghantar paling banyak satu kod seminit dan ${CODES_A_DAY} kod sehari.`,
  alreadySet: 'Jika anda sudah menyimpan kata laluan baharu, gunakannya untuk log masuk.',
  resend: 'Hantar kod baharu',
  resendIn: (seconds) => `Hantar kod baharu dalam ${seconds} saat`,
  resent: (email) => `Kod baharu telah diminta untuk ${email}`,
  done: 'Kata laluan telah ditukar. Anda sudah log masuk.',
};
