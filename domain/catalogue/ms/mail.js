import { LONG_CODE_HOURS, RESET_CODE_MINUTES, spacedCode } from '../../account.js';

export const mail = {
  resetCode: ({ code, longCode }) => ({
    subject: 'Kod untuk menetapkan semula kata laluan Seberang anda',
    body: `Kod anda ialah ${code}

Masukkan kod ini dalam aplikasi Seberang dalam masa ${RESET_CODE_MINUTES} minit untuk memilih kata laluan baharu.

Jika kod itu tidak diterima oleh aplikasi, masukkan kod panjang ini. Kod ini sah selama ${LONG_CODE_HOURS} jam:
${spacedCode(longCode)}

Jangan berikan kod ini kepada sesiapa. Jika anda tidak memintanya, abaikan e-mel ini. Kata laluan anda tidak berubah.`,
  }),
  updatesCode: ({ code }) => ({
    subject: 'Kod Seberang anda untuk kemas kini melalui e-mel',
    body: `Kod anda ialah ${code}

Masukkan kod ini dalam aplikasi Seberang dalam masa ${RESET_CODE_MINUTES} minit untuk menerima kemas kini penghantaran anda di alamat ini.
Jika anda tidak memintanya, abaikan e-mel ini. Tiada kemas kini akan dihantar.`,
  }),

  updateSubject: ({ plate, title, booking_code }) => `${plate}: ${title} (${booking_code})`,
  summary: 'Kemas kini melalui e-mel telah dihidupkan. Ini status terkini tempahan anda.',
  detail: (label, value) => `${label}: ${value}`,
  statusNow: (status) => `Status sekarang: ${status}`,
  ready: (port) => `Kenderaan anda sedia untuk diambil di ${port}.`,
  hours: 'Waktu operasi',
  phone: 'Telefon',
  link: 'Tempahan anda',
  howToStop:
    'Garis masa penuh ada dalam aplikasi Seberang. Untuk berhenti menerima e-mel ini, matikan kemas kini melalui e-mel di Profil.',
};
