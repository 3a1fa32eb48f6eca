import { common } from './common.js';

const platesOf = (attempts) =>
  [...new Set(attempts.map(({ fields }) => fields?.plate ?? 'kenderaan sebelum ini'))].join(
    ' atau ',
  );

export const draft = {
  title: 'Tempahan anda belum selesai',
  resume: 'Sambung tempahan',
  waiting:
    'Anda mempunyai tempahan yang belum selesai. Sambung tempahan itu, atau buang dan mula semula.',
  afresh: 'Mula semula',
  /** The best name there is for a vehicle that may be only partly entered. */
  vehicle: (fields) =>
    common.vehicleName(fields) || fields.plate || common.vehicleTypes[fields.vehicle_type],
  which: 'Kenderaan yang mana hendak ditempah?',
  waitingOrChecked: (fields, checked) =>
    `Anda mempunyai tempahan yang belum selesai (${draft.vehicle(fields)}), dan tambang yang telah disemak (${draft.vehicle(checked.fields)}). Yang tidak dipilih akan dibuang.`,
  bookInstead: (fields) => `Tukar kepada: ${draft.vehicle(fields)}`,
  resumeWith: (fields) => `Sambung: ${draft.vehicle(fields)}`,
  staysBooked: (attempts) =>
    `Jika tempahan anda untuk ${platesOf(attempts)} berjaya, tempahan itu kekal dan akan muncul di halaman Utama.`,
  discard: 'Buang draf',
  discardTitle: 'Buang draf ini?',
  discardBody: 'Butiran yang anda masukkan akan dibuang. Tiada tempahan yang diubah.',
  discardConfirm: 'Ya, buang',
  keep: 'Kekalkan draf',
};
