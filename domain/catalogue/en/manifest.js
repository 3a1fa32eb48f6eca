import { common } from './common.js';

const vehicles = (count) => (count === 1 ? '1 vehicle' : `${count} vehicles`);

export const manifest = {
  title: 'Manifest',
  print: 'Print manifest',
  loadingList: 'Loading list',
  printLoadingList: 'Print loading list',
  download: 'Download CSV',
  total: (count) => `${vehicles(count)} in all`,
  printed: (instant) => `Printed ${common.instant(instant)}`,
  failed: (vessel) => `Couldn't get the manifest of ${vessel}`,
};
