import { common } from './common.js';

export const notifications = {
  about: (booking, { title, lines }) => ({
    title: `${booking.booking_code}: ${title}`,
    body: lines.join('\n') || `${common.vehicleName(booking)}, ${common.route(booking.route_id)}`,
  }),
  title: 'Pemberitahuan',
  whenOnPhone:
    'Jika dibenarkan, pemberitahuan diterima dalam beberapa saat semasa aplikasi dibuka. Apabila aplikasi ditutup, telefon anda yang menentukan masa semakan, jadi pemberitahuan mungkin lewat beberapa jam atau hanya muncul apabila aplikasi dibuka semula.',
  whenInBrowser:
    'Jika dibenarkan oleh pelayar, pemberitahuan hanya diterima semasa Seberang dibuka dalam tab.',
  channel: 'Kemas kini penghantaran',
  hint: 'Pemberitahuan dimatikan',
  unasked:
    'Benarkan pemberitahuan untuk mengetahui perkembangan penghantaran anda. Penjejakan tetap berfungsi tanpanya.',
  denied:
    'Benarkan pemberitahuan untuk Seberang dalam tetapan anda. Penjejakan tetap berfungsi tanpanya.',
  unsupported: 'Pelayar ini tidak dapat memaparkannya. Penjejakan tetap berfungsi di sini.',
  enable: 'Benarkan pemberitahuan',
};
