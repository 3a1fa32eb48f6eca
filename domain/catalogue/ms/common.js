import dayjs from 'dayjs';
import malay from 'dayjs/locale/ms-my.js';
import { colourWords } from '../../colours.js';
import { dateFormats } from '../../dates.js';
import { destinationOf, originOf } from '../../routes.js';

// dayjs has the days and months in Malay, but not the parts of the day.
function meridiem(hour) {
  if (hour < 12) return 'pagi';
  if (hour < 14) return 'tengah hari';
  return hour < 19 ? 'petang' : 'malam';
}
// Its "Sel", "Kha" and "Ogs" are hard to read in a sentence.
const weekdaysShort = malay.weekdays;
const monthsShort = malay.monthsShort.map((month) => month.replace('Ogs', 'Ogos'));
dayjs.locale({ ...malay, meridiem, weekdaysShort, monthsShort }, null, true);

const ports = { KLG: 'Pelabuhan Klang', BKI: 'Pelabuhan Kota Kinabalu', KCH: 'Pelabuhan Kuching' };
const origin = (routeId) => ports[originOf(routeId)];
const destination = (routeId) => ports[destinationOf(routeId)];

export const common = {
  language: { tag: 'ms-MY', name: 'Bahasa Melayu', mark: 'BM', label: 'Bahasa' },
  ...dateFormats(malay.name),
  brand: 'Seberang',
  back: 'Kembali',
  close: 'Tutup',
  loading: 'Memuatkan',
  refresh: 'Muat semula',
  retry: 'Cuba lagi',
  loadMore: 'Lihat lagi',
  clearSearch: 'Kosongkan carian',
  datePicker: { confirm: 'Sahkan', cancel: 'Batal' },
  showPassword: 'Tunjukkan kata laluan',
  hidePassword: 'Sembunyikan kata laluan',
  counter: (length, most) => `${length}/${most}`,
  lastUpdated: (instant) => `Kali terakhir dikemas kini ${common.instant(instant)}`,
  offline: 'Anda di luar talian. Sedang menyambung semula…',
  outOfReach: 'Seberang tidak dapat dihubungi. Sedang mencuba lagi…',

  tabs: {
    Home: 'Utama',
    History: 'Sejarah',
    Profile: 'Profil',
    Queue: 'Giliran',
    Sailings: 'Pelayaran',
    Deletions: 'Pemadaman',
  },

  failure: {
    title: 'Tidak dapat dimuatkan',
    stale: (instant) =>
      `Tidak dapat dimuat semula. Kali terakhir dikemas kini ${common.instant(instant)}`,
    notSaved: (subject) => `Tidak disimpan: ${subject}`,
  },
  crash: {
    title: 'Maaf, ada masalah',
    body: 'Tempahan dan draf anda selamat.',
    action: 'Kembali ke permulaan',
  },
  insecureBuild: {
    title: 'Tiada pelayan selamat untuk aplikasi ini',
    body: 'Aplikasi ini dibina tanpa alamat HTTPS, jadi butiran anda tidak akan dihantar ke mana-mana. Sila minta versi baharu daripada pengendali.',
  },

  ports,
  origin,
  destination,
  route: (routeId) => `${origin(routeId)} → ${destination(routeId)}`,
  vehicleName: ({ make, model }) => `${make} ${model}`.trim(),
  ...colourWords(
    { White: 'Putih', Grey: 'Kelabu', Red: 'Merah', Silver: 'Perak', Black: 'Hitam', Blue: 'Biru' },
    // Alone, "Perak" reads as the state.
    (name) => `Warna ${name.toLowerCase()}`,
  ),
  vehicleTypes: { car: 'Kereta', motorcycle: 'Motosikal' },
  sizeClasses: {
    small_car: 'Kecil',
    sedan: 'Sedan',
    big_car: 'Kereta Besar',
    small_bike: 'Motosikal Kecil',
    big_bike: 'Motosikal Besar',
  },
  statuses: {
    confirmed: 'Disahkan',
    received_at_port: 'Diterima di Pelabuhan',
    dispatched: 'Telah Berlepas',
    arrived: 'Telah Tiba',
    collected: 'Telah Diambil',
    cancelled: 'Dibatalkan',
  },
  labels: {
    bookingId: 'ID tempahan',
    route: 'Laluan',
    from: 'Dari',
    to: 'Ke',
    dropoff: 'Tarikh serahan',
    vehicle: 'Kenderaan',
    vehicleType: 'Jenis kenderaan',
    sizeClass: 'Kelas saiz',
    status: 'Status',
    plate: 'Nombor plat',
    make: 'Jenama',
    model: 'Model',
    colour: 'Warna',
    note: 'Nota',
    optionalNote: 'Nota (jika ada)',
    optionalReason: 'Sebab (jika ada)',
    fare: 'Tambang',
    name: 'Nama penuh',
    phone: 'Nombor telefon bimbit',
    email: 'E-mel',
    password: 'Kata laluan',
  },
};
