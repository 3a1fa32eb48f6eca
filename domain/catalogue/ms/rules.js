export const rules = {
  tooLong: ({ most, length }) => `Maksimum ${most} aksara (kini ${length})`,

  nameTooShort: ({ least }) => `Masukkan nama penuh anda, sekurang-kurangnya ${least} aksara`,
  nameNeedsLetter: 'Nama mesti mengandungi sekurang-kurangnya satu huruf',
  email: 'Masukkan alamat e-mel seperti nama@example.com',
  passwordMissing: 'Masukkan kata laluan anda',
  passwordTooShort: ({ least }) => `Gunakan sekurang-kurangnya ${least} aksara`,
  phoneMissing: 'Masukkan nombor telefon bimbit anda',
  phone: 'Masukkan nombor telefon bimbit Malaysia, seperti 012-345 6789',
  phoneCharacters: 'Masukkan satu nombor telefon bimbit, dengan angka sahaja',
  resetCode: ({ length }) => `Masukkan kod ${length} digit daripada e-mel`,

  plateMissing: 'Masukkan nombor plat',
  plateCharacters: 'Nombor plat hanya boleh mengandungi huruf A–Z dan angka',
  plateLength: ({ least, most }) => `Nombor plat mesti ada ${least} hingga ${most} huruf dan angka`,
  plateTooLong: ({ least, most }) =>
    `Nombor plat mesti ada ${least} hingga ${most} huruf dan angka. Masukkan versi pendek, dan tulis nombor plat penuh dalam nota`,
  makeMissing: 'Masukkan jenama',
  modelMissing: 'Masukkan model',
  colourMissing: 'Masukkan warna',
  vehicleType: 'Pilih Kereta atau Motosikal',
  sizeClass: 'Pilih kelas saiz',
  sizeClassForType: 'Pilih kelas saiz yang sepadan dengan jenis kenderaan',

  route: 'Pilih laluan',
  routeUnavailable: 'Laluan itu tidak lagi tersedia. Pilih laluan lain.',
  date: 'Pilih tarikh serahan',
  dateTooEarly: 'Tarikh serahan mestilah esok atau selepasnya',
  dateTooLate: ({ days }) => `Tarikh serahan mestilah dalam tempoh ${days} hari`,
  price: 'Masukkan tambang dalam ringgit yang melebihi sifar, seperti 1850 atau RM1,850.50',
  noFare: 'Laluan ini tidak tersedia untuk kenderaan ini',
  duplicatePlate: 'Kenderaan ini sudah mempunyai penghantaran aktif',

  collectorName: 'Masukkan nama penuh wakil pengambilan',
  collectorPhone: 'Masukkan nombor telefon bimbit wakil pengambilan',
  noteMissing: 'Masukkan nota',

  sailing: 'Pilih pelayaran',
  vesselMissing: 'Masukkan nama kapal',
  sailingDate: 'Pilih tarikh',
  sailingDateTooFar: 'Tarikh itu terlalu jauh dari hari ini. Semak tahunnya',
  arrivalBeforeDeparture: 'Tarikh tiba tidak boleh sebelum tarikh berlepas',

  nextState: 'Pilih status seterusnya',
};
