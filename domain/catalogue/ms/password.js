export const password = {
  title: 'Tukar kata laluan',
  body: 'Anda kekal log masuk di sini, dan akan dilog keluar daripada peranti anda yang lain.',
  current: 'Kata laluan semasa',
  new: 'Kata laluan baharu',
  save: 'Simpan kata laluan',
  done: 'Kata laluan telah ditukar',
  subject: 'kata laluan baharu anda',
};
