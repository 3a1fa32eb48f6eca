export const vehicleStep = {
  earlier: 'Pernah dihantar',
  plate: 'Nombor plat',
  plateExample: 'cth. ABC 1234',
  examples: {
    car: { make: 'cth. Perodua', model: 'cth. Myvi' },
    motorcycle: { make: 'cth. Yamaha', model: 'cth. Y15ZR' },
  },
  suggestions: 'Cadangan kenderaan',
  notListed: 'Tiada dalam senarai',
  otherColour: 'Pilih di bawah, atau taip',
  commonColours: 'Warna biasa',
  noteExample: 'Apa-apa yang pihak pelabuhan perlu tahu',
  viewBooking: (code) => `Lihat ${code}`,
  next: 'Semak tempahan',
};
