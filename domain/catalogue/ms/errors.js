import { CODE_TRIES, CODES_A_DAY, LONG_CODE_HOURS } from '../../account.js';
import { formatPrice } from '../../money.js';

export const errors = {
  // Said by the app
  unreachable: 'Seberang tidak dapat dihubungi. Semak sambungan anda dan cuba lagi.',
  broken: 'Sistem kami mengalami masalah. Sila cuba lagi.',
  unknown:
    'Tiada respons diterima. Kami akan menyemak sama ada tindakan anda telah disimpan. Anda tidak perlu mengulanginya.',
  unsaved: 'Tidak disimpan. Sila cuba lagi.',
  asWorded: ({ words }) => words,

  // Any call
  notHttp: 'Permintaan ini bukan HTTP yang sah',
  tooSlow: 'Permintaan ini mengambil masa terlalu lama',
  headersTooLarge: 'Alamat atau pengepala terlalu panjang',
  bodyTooLarge: ({ kilobytes }) =>
    `Terlalu besar untuk dihantar sekali gus: hadnya ${kilobytes} KB`,
  notJson: 'Hantar butiran sebagai JSON, dengan jenis application/json',
  notJsonObject: 'Hantar butiran sebagai objek JSON',
  fieldMissing: 'Ruangan ini wajib diisi',
  notText: 'Hantar nilai ini sekali sahaja, sebagai teks',
  notFlag: 'Hantar true atau false',
  notUuid: 'Hantar satu UUID',
  notAChoice: ({ choices }) => `Gunakan salah satu: ${choices.join(', ')}`,
  wrongShape: 'Ruangan ini tidak menerima nilai jenis itu',
  severalFields: 'Beberapa butiran perlu dibetulkan',
  addressNotFound: 'Alamat itu tidak ditemui',
  recordNotFound: 'Rekod itu tidak ditemui',
  tooManyRequests: ({ minutes }) =>
    `Terlalu banyak permintaan daripada rangkaian anda. Cuba lagi selepas ${minutes} minit`,
  tooManyFromDevice: ({ minutes }) =>
    `Terlalu banyak permintaan daripada peranti ini. Cuba lagi selepas ${minutes} minit`,
  busy: 'Ramai orang sedang log masuk sekarang. Cuba sebentar lagi',
  internal: 'Sistem kami mengalami masalah. Sila cuba lagi',
  unavailable: 'Perkhidmatan tidak tersedia buat masa ini. Cuba sebentar lagi',

  // Accounts
  unauthenticated: 'Sila log masuk untuk meneruskan',
  accountDeleted: 'Akaun ini telah dipadam',
  badCredentials: 'E-mel atau kata laluan tidak betul',
  tooManySignIns: ({ minutes }) =>
    `Terlalu banyak cubaan log masuk yang gagal. Cuba lagi selepas ${minutes} minit, atau gunakan "Lupa kata laluan?"`,
  forbidden: ({ role }) =>
    `Hanya akaun ${role === 'staff' ? 'kakitangan' : 'pelanggan'} boleh melakukannya`,
  emailTaken: 'Akaun dengan e-mel ini sudah wujud',
  wrongPassword: 'Itu bukan kata laluan semasa anda',
  wrongCode: `Kod itu salah atau telah tamat tempoh. Selepas ${CODE_TRIES} cubaan yang salah, minta kod baharu`,
  wrongResetCode: `Kod itu salah atau telah tamat tempoh. Selepas ${CODE_TRIES} cubaan yang salah, gunakan kod panjang daripada e-mel dalam tempoh ${LONG_CODE_HOURS} jam yang lalu`,
  tooManyCodes: ({ minutes }) =>
    `Kami menghantar paling banyak ${CODES_A_DAY} kod sehari. Cuba lagi selepas ${minutes > 60 ? `${Math.ceil(minutes / 60)} jam` : `${minutes} minit`}`,
  deviceTokenMissing: 'Masukkan token peranti',

  // Deletion
  deletionNotFound: 'Permohonan pemadaman itu tidak ditemui',
  activeShipment:
    'Pelanggan ini mempunyai penghantaran aktif. Datanya boleh dipadam selepas kenderaan diambil atau tempahan dibatalkan',

  // Bookings
  bookingNotFound: 'Tempahan itu tidak ditemui',
  duplicateRequest: 'Tempahan ini telah pun dibuat',
  fareChanged: ({ price }) =>
    `Tambang telah berubah kepada ${formatPrice(price)}. Semak dan sahkan semula`,
  cannotCancel: 'Tempahan ini tidak boleh dibatalkan lagi',
  wrongStep: 'Langkah itu tidak boleh dibuat daripada status semasa tempahan ini',
  tooManyBookings: ({ most }) =>
    `Anda telah mencapai had tempahan aktif (${most}). Tempah semula selepas salah satunya selesai atau dibatalkan`,
  cannotChange: 'Butiran ini tidak boleh diubah pada peringkat penghantaran ini',
  needsNewBooking: 'Laluan atau jenis kenderaan yang berbeza memerlukan tempahan baharu',
  stale: 'Tempahan ini baru sahaja diubah. Semak dan simpan semula',
  revision: 'Hantar revision tempahan ini, sebagai nombor bulat',
  oneSearch: 'Gunakan salah satu sahaja: q, search atau customer',
  portWithList: 'Hantar port dan list bersama-sama',
  pageSize: ({ most }) => `Gunakan nombor bulat dari 1 hingga ${most}`,
  cursor: 'Gunakan next_cursor daripada halaman sebelumnya',

  // Sailings
  sailingNotFound: 'Pelayaran itu tidak ditemui',
  sailingOtherRoute: 'Pelayaran itu untuk laluan lain',
  sailingWithDispatch: 'Pelayaran hanya boleh dipilih untuk status Telah Berlepas',
  sailingNotDeparted: 'Kapal ini belum berlepas',
  sailingDeparted: 'Kapal ini telah pun berlepas',
  sailingArrived: 'Kapal ini telah pun tiba',
  sailingHasVehicles: 'Masih ada kenderaan dalam pelayaran ini. Pindahkan ke kapal lain dahulu',
  notIdList: 'Hantar senarai id tempahan',
  tooManyIds: ({ most }) => `Hantar paling banyak ${most} kenderaan sekali gus`,
};
