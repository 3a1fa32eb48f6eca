import { common } from './common.js';

export const sailings = {
  title: 'Pelayaran',
  one: 'Pelayaran',
  states: { planned: 'Dirancang', departed: 'Di laut', arrived: 'Telah tiba' },
  empty: 'Belum ada pelayaran',
  emptyBody:
    'Tambah pelayaran supaya pelanggan tahu tarikhnya, dan muatan kapal boleh dikemas kini sekali gus.',
  vessel: 'Kapal',
  departs: 'Tarikh berlepas',
  arrives: 'Tarikh tiba',
  noteHint: 'Setiap pelanggan yang kenderaannya di atas kapal dapat melihat nota ini.',
  keep: 'Tidak jadi',

  add: 'Tambah pelayaran',
  edit: 'Ubah pelayaran',
  changeDate: 'Tukar tarikh',
  save: 'Simpan pelayaran',
  subject: (vessel) => `pelayaran ${vessel}`,
  saved: (vessel) => `${vessel} disimpan`,
  unsaved: 'Jadual pelayaran tidak akan berubah.',

  remove: 'Padam',
  removeTitle: (vessel) => `Padam ${vessel}?`,
  removeBody: (sailing) =>
    `Pelayaran pada ${common.date(sailing.departs_on)} dikeluarkan daripada jadual. Tiada tempahan yang berubah.`,
  confirmRemove: 'Ya, padam',
  removeSubject: (vessel) => `pemadaman ${vessel}`,
  removed: (vessel) => `${vessel} dipadam`,
};
