import { common } from './common.js';

export const manifest = {
  title: 'Manifes',
  print: 'Cetak manifes',
  loadingList: 'Senarai muatan',
  printLoadingList: 'Cetak senarai muatan',
  download: 'Muat turun CSV',
  total: (count) => `Jumlah: ${count} kenderaan`,
  printed: (instant) => `Dicetak pada ${common.instant(instant)}`,
  failed: (vessel) => `Manifes ${vessel} tidak dapat diperoleh`,
};
