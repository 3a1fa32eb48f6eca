export const history = {
  title: 'Sejarah',
  tabs: { active: 'Aktif', past: 'Terdahulu' },
  search: 'Cari dengan ID tempahan atau nombor plat',
  searchExample: 'ID atau plat',
  empty: 'Belum ada penghantaran',
  emptyBody: {
    active: 'Penghantaran yang sedang berjalan disenaraikan di sini.',
    past: 'Penghantaran yang telah selesai atau dibatalkan disenaraikan di sini.',
  },
  noMatch: 'Tiada penghantaran yang sepadan',
  noMatchBody: 'Semak ID tempahan atau nombor plat, atau lihat tab yang satu lagi.',
};
