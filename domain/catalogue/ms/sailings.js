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
  cutoff: 'Tarikh akhir serahan',
  full: 'Penuh',
  fullHint: 'Tempahan sedia ada dikekalkan, dan tempahan lain tidak diterima.',
  reason: 'Sebab atau nota (jika ada)',
  noteHint: 'Setiap pelanggan yang dimaklumkan dapat membaca nota ini.',
  keep: 'Tidak jadi',

  cutoffOn: (date) => `Serah paling lewat ${common.shortDate(date)}`,
  waiting: (count) => `${count} menunggu`,
  aboard: (count) => `${count} di kapal`,
  troubles: {
    lateLeaving: () => 'Lewat berlepas',
    lateArriving: () => 'Lewat tiba',
    leftAboard: (count) => `${count} masih di kapal`,
  },

  reach: {
    counting: 'Mengira pelanggan yang akan dimaklumkan…',
    failed: 'Tidak dapat dikira, tetapi setiap pelanggan yang terlibat akan dimaklumkan',
    nobody: 'Tiada pelanggan terlibat',
    told: (count) => `${count} pelanggan akan dimaklumkan`,
  },
  meanwhile: {
    title: 'Pelayaran ini telah diubah dari skrin lain',
    moved: {
      planned: (vessel) => `${vessel} kembali berstatus Dirancang`,
      departed: (vessel) => `${vessel} telah ditanda sebagai di laut`,
      arrived: (vessel) => `${vessel} telah ditanda sebagai tiba`,
    },
    changed: (field, from, to) => `${field}: ${from} → ${to}`,
    full: 'Kapal kini penuh',
    notFull: 'Kapal sudah tidak penuh',
    action: 'Sudah disemak, teruskan',
  },

  add: 'Tambah pelayaran',
  edit: 'Ubah pelayaran',
  changeDate: 'Tukar tarikh',
  save: 'Simpan pelayaran',
  subject: (vessel) => `pelayaran ${vessel}`,
  saved: (vessel) => `${vessel} disimpan`,
  unsaved: 'Apa yang anda masukkan akan hilang.',

  remove: 'Padam',
  removeTitle: (vessel) => `Padam pelayaran ${vessel}?`,
  removeBody: (sailing) =>
    `Kapal ini dirancang berlepas pada ${common.date(sailing.departs_on)}. Tempahan yang menunggunya akan mendapat kapal seterusnya, jika ada.`,
  confirmRemove: 'Ya, padam',
  removeSubject: (vessel) => `pemadaman pelayaran ${vessel}`,
  removed: (vessel) => `Pelayaran ${vessel} dipadam`,
};
