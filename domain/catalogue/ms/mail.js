import { RESET_CODE_MINUTES } from '../../account.js';

export const mail = {
  reset: (code) => ({
    subject: 'Kod tetapan semula kata laluan Seberang anda',
    text: `Kod anda ialah ${code}

Masukkan kod ini dalam aplikasi Seberang dalam masa ${RESET_CODE_MINUTES} minit untuk memilih kata laluan baharu.
Jika anda tidak memintanya, abaikan e-mel ini. Kata laluan anda tidak berubah.
`,
  }),
};
