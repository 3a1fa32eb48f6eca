import { common } from './common.js';

export const cancel = {
  action: 'Batalkan tempahan',
  title: 'Batalkan tempahan ini?',
  body: (booking) => `${booking.plate} tidak akan dihantar. Tindakan ini muktamad.`,
  confirm: 'Ya, batalkan',
  keep: 'Kekalkan tempahan',
  done: 'Tempahan dibatalkan',
  subject: (booking) => `pembatalan ${booking.plate}`,
  byPort: 'Pihak pelabuhan telah pun membatalkan tempahan ini.',
  elsewhere: 'Tempahan ini telah pun dibatalkan daripada akaun anda.',
  tooLate: (status) => `Tidak dibatalkan: status tempahan ini kini ${common.statuses[status]}.`,
};
