import { DROPOFF_DAYS_AHEAD } from '../../dates.js';
import { formatPrice } from '../../money.js';

export const shipment = {
  steps: {
    title: 'Penghantaran baharu',
    names: { Route: 'Laluan', Vehicle: 'Kenderaan', Review: 'Semak' },
    position: (number, count, name) => `Langkah ${number} daripada ${count}: ${name}`,
    next: 'Teruskan',
  },

  draft: {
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
  },

  fareCheck: {
    title: 'Semak tambang',
    whereTo: 'Hendak dihantar ke mana?',
    book: 'Tempah sekarang',
  },

  routeStep: {
    from: (price) => `dari ${price}`,
    lowest: ({ vehicleType, price }) =>
      `${vehicleType === 'car' ? 'Kereta' : 'Motosikal'} dari ${formatPrice(price)}`,
    closed: 'Ditutup untuk tempahan baharu',
    noFares: 'Belum ada tambang untuk laluan ini',
    date: 'Tarikh serahan pilihan anda',
    dateHint: `Mulai esok, sehingga ${DROPOFF_DAYS_AHEAD} hari dari sekarang`,
  },

  review: {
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
      'Tempahan anda tidak sampai kepada kami. Sahkan sekali lagi; tempahan tidak akan dibuat dua kali.',
    earlierTitle: 'Tempahan anda sebelum ini telah berjaya',
    earlier: ({ plate, booking_code }) =>
      `${plate} telah ditempah dengan ID ${booking_code}. Perubahan selepas pengesahan tidak termasuk dalam tempahan itu, dan disimpan dalam draf ini.`,
    viewEarlier: 'Lihat tempahan itu',
    bookedFor: (booking) =>
      `${booking.plate} telah ditempah dengan tambang ${formatPrice(booking.quoted_price_myr)}`,
    subject: (plate) => `tempahan untuk ${plate}`,
    fareChanged: 'Tambang telah berubah',
    fareChangedBody: 'Belum ada tempahan dibuat. Mahu menempah dengan tambang baharu?',
    oldFare: 'Tambang lama',
    newFare: 'Tambang baharu',
    confirmAt: (price) => `Terima tambang ${formatPrice(price)}`,
    notNow: 'Bukan sekarang',
    booked: 'Tempahan disahkan',
  },
};
