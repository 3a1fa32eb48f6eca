export const draft = {
  title: 'Tempahan anda belum selesai',
  resume: 'Sambung tempahan',
  waiting:
    'Anda mempunyai tempahan yang belum selesai. Sambung tempahan itu, atau buang dan mula semula.',
  afresh: 'Mula semula',
  discardUnsure:
    'Butiran yang anda masukkan akan dibuang. Jika tempahan anda telah berjaya, tempahan itu kekal dan akan muncul di halaman Utama.',
  discard: 'Buang draf',
  discardTitle: 'Buang draf ini?',
  discardBody: 'Butiran yang anda masukkan akan dibuang. Tiada tempahan yang diubah.',
  discardConfirm: 'Ya, buang',
  keep: 'Kekalkan draf',
};
