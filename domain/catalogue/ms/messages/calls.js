export const calls = {
  tooLong: ({ most, length }) => `Maksimum ${most} aksara (kini ${length})`,
  unreachable: 'Seberang tidak dapat dihubungi. Semak sambungan anda dan cuba lagi.',
  broken: 'Sistem kami mengalami masalah. Sila cuba lagi.',
  unknown:
    'Tiada respons diterima. Kami akan menyemak sama ada tindakan anda telah disimpan. Anda tidak perlu mengulanginya.',
  unsaved: 'Tidak disimpan. Sila cuba lagi.',
  asWorded: ({ words }) => words,
  abandoned: 'Permintaan ini telah dihentikan dan tiada apa-apa disimpan. Sila cuba lagi',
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
};
