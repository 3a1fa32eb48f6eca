import { common } from './common.js';

export const deletions = {
  title: 'Permohonan pemadaman',
  empty: 'Tiada permohonan yang menunggu',
  emptyBody: 'Pelanggan yang memohon pemadaman data disenaraikan di sini.',
  asked: (instant) => `Dimohon pada ${common.instant(instant)}`,
  reason: 'Sebab',
  heldUp: 'Pelanggan ini mempunyai penghantaran aktif, jadi permohonan perlu ditangguhkan.',
  complete: 'Selesaikan pemadaman',
  confirmTitle: 'Padam data pelanggan ini?',
  confirmBody: (name) => `Akaun dan tempahan ${name} akan dipadam secara kekal.`,
  confirm: 'Ya, padam',
  keep: 'Bukan sekarang',
  deleted: (name) => `Data ${name} telah dipadam`,
  withdrawn: (name) => `Tidak dipadam: ${name} telah menarik balik permohonannya`,
  subject: (name) => `pemadaman data ${name}`,
};
