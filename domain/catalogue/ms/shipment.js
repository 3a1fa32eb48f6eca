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
    discard: 'Buang draf',
    discardTitle: 'Buang draf ini?',
    discardBody: 'Butiran yang anda masukkan akan dibuang. Tiada tempahan yang diubah.',
    discardConfirm: 'Ya, buang',
    keep: 'Kekalkan draf',
  },

  routeStep: {
    from: (vehicleType) => `${vehicleType === 'car' ? 'Kereta' : 'Motosikal'} dari`,
    closed: 'Ditutup untuk tempahan baharu',
    noFares: 'Belum ada tambang untuk laluan ini',
    date: 'Tarikh serahan pilihan',
    dateHint: `Mulai esok, sehingga ${DROPOFF_DAYS_AHEAD} hari akan datang`,
  },

  review: {
    heading: 'Semak tempahan anda',
    edit: 'Ubah',
    editRoute: 'Ubah laluan',
    editVehicle: 'Ubah kenderaan',
    payAtPort: 'Bayar di pelabuhan',
    confirm: 'Sahkan tempahan',
    offline: 'Anda di luar talian, sambung untuk mengesahkan',
    changeDate: 'Tukar tarikh',
    changeRoute: 'Tukar laluan',
    unsureTitle: 'Tempahan anda mungkin telah berjaya',
    unsure: 'Tiada jawapan diterima. Sahkan sekali lagi; tempahan tidak akan dibuat dua kali.',
    fareChanged: 'Tambang telah berubah',
    fareChangedBody: 'Belum ada tempahan dibuat. Mahu menempah dengan tambang baharu?',
    oldFare: 'Tambang lama',
    newFare: 'Tambang baharu',
    confirmAt: (price) => `Sahkan pada harga ${formatPrice(price)}`,
    notNow: 'Bukan sekarang',
    booked: 'Tempahan disahkan',
    editsIgnoredTitle: 'Perubahan anda tidak digunakan',
    editsIgnored: 'Cubaan pertama anda telah berjaya, dan inilah tempahan itu.',
  },
};
