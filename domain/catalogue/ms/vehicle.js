import { formatPrice, fromSen } from '../../money.js';
import { common } from './common.js';

function difference(extraSen) {
  if (extraSen === undefined) return '';
  if (extraSen === 0) return ' (tambang sama)';
  return ` (${formatPrice(fromSen(Math.abs(extraSen)))} lebih ${extraSen > 0 ? 'mahal' : 'murah'})`;
}

export const vehicle = {
  vehicleStep: {
    earlier: 'Hantar sekali lagi',
    plate: 'Nombor plat',
    plateExample: 'cth. ABC 1234',
    examples: {
      car: { make: 'cth. Perodua', model: 'cth. Myvi' },
      motorcycle: { make: 'cth. Yamaha', model: 'cth. Y15ZR' },
    },
    suggestions: 'Cadangan kereta',
    otherColour: 'Pilih di bawah, atau taip',
    commonColours: 'Warna biasa',
    noteExample: 'Apa-apa yang pihak pelabuhan perlu tahu',
    viewBooking: (code) => `Lihat ${code}`,
    next: 'Semak tempahan',
  },

  size: {
    choose: 'Bandingkan saiz',
    unsure: 'Tidak pasti? Taip model kereta anda di bawah dan kami akan mencadangkannya.',
    suggestedFor: (car) => `Kelas biasa untuk ${common.vehicleName(car)}`,
    title: 'Pilih kelas saiz',
    suggested: 'Dicadangkan',
    rules: {
      small_car: 'Hatchback sehingga kira-kira 4.2 m',
      sedan: 'Sedan dan hatchback yang lebih panjang',
      big_car: 'SUV, MPV, pikap dan van',
      small_bike: 'Sehingga 250 cc',
      big_bike: 'Melebihi 250 cc',
    },
    examples: {
      small_car: 'Axia, Myvi, Iriz',
      sedan: 'Bezza, Saga, City, Vios',
      big_car: 'Ativa, Alza, X50, Hilux',
    },
    advice: ({ car, extraSen }) =>
      `${common.vehicleName(car)} biasanya dihantar dalam kelas ${common.sizeClasses[car.size_class]}${difference(extraSen)}`,
    usualUnavailable: 'Kelas itu tidak tersedia di laluan ini.',
    switchTo: (sizeClass) => `Tukar kepada ${common.sizeClasses[sizeClass]}`,
    noFare: 'Tiada tambang',
    fareFor: (sizeClass) => `Tambang kelas ${common.sizeClasses[sizeClass]}`,
  },
};
