import { formatPrice } from '../../money.js';

export const errors = {
  // Said by the app
  unreachable: 'Seberang tidak dapat dihubungi. Semak sambungan anda dan cuba lagi.',
  broken: 'Sistem kami mengalami masalah. Sila cuba lagi.',
  unknown:
    'Tiada jawapan diterima. Kami akan menyemak sama ada ia telah disimpan. Anda tidak perlu mengulanginya.',
  unsaved: 'Tidak disimpan. Sila cuba lagi.',
  asWorded: ({ words }) => words,

  // Any call
  notHttp: 'Permintaan ini bukan HTTP yang sah',
  tooSlow: 'Permintaan ini terlalu lambat dihantar',
  headersTooLarge: 'Alamat atau pengepala terlalu panjang',
  bodyTooLarge: ({ kilobytes }) =>
    `Terlalu besar untuk dihantar sekali gus: hadnya ${kilobytes} KB`,
  notJson: 'Hantar butiran sebagai JSON, dengan jenis application/json',
  notJsonObject: 'Hantar butiran sebagai objek JSON',
  fieldMissing: 'Ruangan ini wajib diisi',
  notText: 'Hantar nilai ini sekali sahaja, sebagai teks',
  notUuid: 'Hantar satu UUID',
  notAChoice: ({ choices }) => `Gunakan salah satu: ${choices.join(', ')}`,
  wrongShape: 'Ruangan ini tidak menerima nilai jenis itu',
  severalFields: 'Beberapa butiran perlu dibetulkan',
  addressNotFound: 'Alamat itu tidak ditemui',
  recordNotFound: 'Rekod itu tidak ditemui',
  tooManyRequests: ({ minutes }) =>
    `Terlalu banyak permintaan daripada rangkaian anda. Cuba lagi selepas ${minutes} minit`,
  internal: 'Sistem kami mengalami masalah. Sila cuba lagi',
  unavailable: 'Perkhidmatan tidak tersedia buat masa ini. Cuba sebentar lagi',

  // Accounts
  unauthenticated: 'Sila log masuk untuk meneruskan',
  badCredentials: 'E-mel atau kata laluan tidak betul',
  tooManySignIns: ({ minutes }) =>
    `Terlalu banyak cubaan log masuk yang gagal. Cuba lagi selepas ${minutes} minit`,
  forbidden: ({ role }) =>
    `Hanya akaun ${role === 'staff' ? 'kakitangan' : 'pelanggan'} boleh melakukannya`,
  emailTaken: 'Akaun dengan e-mel ini sudah wujud',
  wrongCode: 'Kod itu salah atau telah tamat tempoh. Semak semula, atau minta kod baharu',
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
  pageSize: ({ most }) => `Gunakan nombor bulat dari 1 hingga ${most}`,
  cursor: 'Gunakan next_cursor daripada halaman sebelumnya',
};
