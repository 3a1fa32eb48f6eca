import { common } from './common.js';

export const confirmation = {
  title: 'Pengesahan tempahan',
  print: 'Cetak pengesahan',
  printOrSave: 'Cetak atau simpan pengesahan',
  share: 'Kongsi pengesahan sebagai PDF',
  failed: 'Pengesahan tidak dapat dibuat. Sila cuba lagi.',
  booking: 'Tempahan',
  customer: 'Pelanggan',
  status: 'Status',
  booked: 'Ditempah',
  sailing: 'Pelayaran',
  notReceipt: 'Ini bukan resit. Tambang dibayar di pelabuhan.',
  asOf: (instant) =>
    `Maklumat setakat ${common.instant(instant)}, waktu Malaysia. Tarikh pelayaran boleh berubah; lihat aplikasi untuk yang terkini.`,
};
