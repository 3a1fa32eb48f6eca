export const queue = {
  title: 'Giliran',
  port: 'Pelabuhan anda',
  choosePort: 'Pilih pelabuhan anda untuk melihat senarai hari ini',
  towns: { KLG: 'Klang', BKI: 'Kota Kinabalu', KCH: 'Kuching' },
  lists: {
    due: 'Serah hari ini',
    overdue: 'Lewat serah',
    in_yard: 'Di yad',
    to_collect: 'Sedia diambil',
  },
  search: 'Cari dengan ID, nombor plat, nama atau nombor telefon bimbit',
  searchExample: 'ID, plat, nama, telefon',
  searchingAll: 'Mencari dalam semua tempahan, tanpa penapis',
  allStatuses: 'Semua status',
  allRoutes: 'Semua laluan',
  customer: 'Pelanggan',
  empty: 'Tiada tempahan ditemui',
  emptyBody:
    'Tempahan baharu muncul di sini secara automatik. Jika tempahan yang dicari tiada, semak penapis.',
  noMatchBody:
    'Semak ID atau nombor plat, atau cuba sebahagian nama atau nombor telefon yang lengkap.',
  noneOpen: 'Imbas ID tempahan, taip ID atau nombor plat dan tekan Enter, atau pilih satu baris.',
  lookingFor: (code) => `Mencari ${code}`,
  unknownId: (code) => `Tiada tempahan dengan ID ${code}`,
  unknownIdBody:
    'Tiada apa-apa yang berubah. Imbas semula, atau cari dengan nombor plat atau nama.',
};
