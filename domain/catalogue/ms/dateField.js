export const dateField = {
  order: 'Hari/bulan/tahun',
  unread: 'Itu bukan tarikh. Taip hari, bulan dan tahun, atau pilih daripada kalendar',
};
