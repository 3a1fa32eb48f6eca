export const forget = {
  action: 'Buang butiran pada peranti ini',
  title: 'Buang butiran anda?',
  body: 'E-mel yang disimpan dan sebarang tempahan yang belum selesai akan dibuang daripada peranti ini. Akaun anda dan tempahannya tidak terjejas.',
  confirm: 'Ya, buang',
  keep: 'Kekalkan',
  done: 'Butiran anda telah dibuang daripada peranti ini',
};
