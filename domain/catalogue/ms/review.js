import { formatPrice } from '../../money.js';
import { common } from './common.js';

export const review = {
  heading: 'Semak tempahan anda',
  edit: 'Ubah',
  editRoute: 'Ubah laluan',
  editVehicle: 'Ubah kenderaan',
  payAtPort: 'Bayar di pelabuhan',
  payLater: 'Tiada bayaran sekarang. Tambang dibayar di pelabuhan.',
  confirm: 'Sahkan tempahan',
  offline: 'Anda di luar talian. Sambung ke Internet untuk mengesahkan',
  changeDate: 'Tukar tarikh',
  changeRoute: 'Tukar laluan',
  changeClass: 'Tukar kelas saiz',
  unsureTitle: 'Tempahan anda mungkin telah berjaya',
  unsure:
    'Tiada respons diterima. Kami akan menyemaknya secepat mungkin. Tempahan tidak akan dibuat dua kali.',
  missedTitle: 'Belum ditempah',
  missed:
    'Tempahan ini tidak sampai kepada kami. Anda boleh mengesahkan sekali lagi; tempahan tidak akan dibuat dua kali.',
  sentVehicle: (fields) => `${common.vehicleName(fields)} · ${fields.plate}`,
  sentTrip: ({ route_id, dropoff_date }, price) =>
    `${common.route(route_id)}\n${common.date(dropoff_date)} · ${formatPrice(price)}`,
  earlierTitle: 'Tempahan anda sebelum ini telah berjaya',
  earlier: ({ plate, booking_code }) =>
    `${plate} telah ditempah dengan ID ${booking_code}. Perubahan selepas pengesahan tidak termasuk dalam tempahan itu, dan disimpan dalam draf ini.`,
  viewEarlier: 'Lihat tempahan itu',
  bookedFor: (booking) =>
    `${booking.plate} telah ditempah dengan tambang ${formatPrice(booking.quoted_price_myr)}`,
  bothBooked: (booking, earlier) =>
    `${review.bookedFor(booking)}. Tempahan anda sebelum ini untuk ${earlier.plate} juga berjaya.`,
  subject: (plate) => `tempahan untuk ${plate}`,
  fareChanged: 'Tambang telah berubah',
  fareChangedBody: 'Belum ada tempahan dibuat. Mahu menempah dengan tambang baharu?',
  oldFare: 'Tambang lama',
  newFare: 'Tambang baharu',
  confirmAt: (price) => `Tempah pada harga ${formatPrice(price)}`,
  notNow: 'Bukan sekarang',
  booked: 'Tempahan disahkan',
};
