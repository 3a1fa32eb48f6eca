import { formatPrice, fromSen } from '../../money.js';
import { common } from './common.js';

function difference(extraSen) {
  if (extraSen === undefined) return '';
  if (extraSen === 0) return ' (tambang sama)';
  return ` (${formatPrice(fromSen(Math.abs(extraSen)))} lebih ${extraSen > 0 ? 'mahal' : 'murah'})`;
}

export const size = {
  choose: 'Bandingkan saiz',
  unsure: 'Tidak pasti? Taip modelnya dan kami akan pilihkan kelasnya.',
  suggestedFor: (vehicle) => `Kelas biasa untuk ${common.vehicleName(vehicle)}`,
  title: 'Pilih kelas saiz',
  suggested: 'Dicadangkan',
  rules: {
    small_car: 'Hatchback dan kereta dua pintu sehingga kira-kira 4.2\u00a0m',
    sedan: 'Sedan, station wagon, serta hatchback dan coupe yang lebih panjang',
    big_car: 'SUV, crossover, MPV, pikap dan van',
    small_bike: 'Sehingga 250 cc',
    big_bike: 'Melebihi 250 cc',
  },
  examples: {
    small_car: 'Axia, Myvi, Iriz',
    sedan: 'Bezza, Saga, City, Vios',
    big_car: 'Ativa, Alza, X50, Hilux',
    small_bike: 'Y15ZR, RS150R, EX5, NVX',
    big_bike: 'MT-09, Z900, Versys 650',
  },
  advice: ({ vehicle, extraSen }) =>
    `${common.vehicleName(vehicle)} biasanya dihantar dalam kelas ${common.sizeClasses[vehicle.size_class]}${difference(extraSen)}`,
  otherType: (vehicle) =>
    vehicle.vehicle_type === 'car'
      ? `${common.vehicleName(vehicle)} ialah kereta.`
      : `${common.vehicleName(vehicle)} ialah motosikal.`,
  moveTo: { car: 'Pindahkan ke Kereta', motorcycle: 'Pindahkan ke Motosikal' },
  usualUnavailable: 'Kelas itu tidak tersedia di laluan ini.',
  switchTo: (sizeClass) => `Tukar kepada ${common.sizeClasses[sizeClass]}`,
  noFare: 'Tidak ditawarkan',
  fareFor: (sizeClass) => `Tambang kelas ${common.sizeClasses[sizeClass]}`,
};
