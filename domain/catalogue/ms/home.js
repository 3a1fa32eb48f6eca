export const home = {
  greeting: (name) => `Hai, ${name}`,
  newShipment: 'Penghantaran baharu',
  active: 'Penghantaran aktif',
  empty: 'Tiada penghantaran aktif',
  emptyBody:
    'Ketik Penghantaran baharu untuk menghantar kereta atau motosikal anda. Tambang dipaparkan sebelum anda mengesahkan tempahan.',
};
