export const queue = {
  title: 'Giliran',
  port: 'Pelabuhan anda',
  choosePort: 'Pilih pelabuhan anda untuk melihat senarai hari ini',
  towns: { KLG: 'Klang', BKI: 'Kota Kinabalu', KCH: 'Kuching' },
  lists: { due: 'Hari ini', overdue: 'Lewat', in_yard: 'Di yad', to_collect: 'Sedia diambil' },
  search: 'Cari dengan ID, nombor plat, nama atau nombor telefon bimbit',
  searchExample: 'ID, plat, nama, telefon',
  searchingAll: 'Mencari dalam semua tempahan, tanpa penapis',
  state: 'Status',
  allStates: 'Semua status',
  allRoutes: 'Semua laluan',
  customer: 'Pelanggan',
  empty: 'Tiada tempahan ditemui',
  emptyBody:
    'Tempahan baharu muncul di sini secara automatik. Jika tempahan yang dicari tiada, semak penapis.',
  noMatchBody:
    'Semak ID atau nombor plat, atau cuba sebahagian nama atau nombor telefon yang lengkap.',
  noneOpen: 'Imbas atau taip ID tempahan dan tekan Enter, atau pilih satu baris.',
};
