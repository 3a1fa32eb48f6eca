import { common } from './common.js';

export const desk = {
  queue: {
    title: 'Giliran',
    port: 'Pelabuhan anda',
    choosePort: 'Pilih pelabuhan anda untuk melihat senarai hari ini',
    towns: { KLG: 'Klang', BKI: 'Kota Kinabalu', KCH: 'Kuching' },
    lists: { due: 'Hari ini', overdue: 'Lewat', in_yard: 'Di yad', to_collect: 'Sedia diambil' },
    search: 'Cari dengan ID, nombor plat, nama atau nombor telefon bimbit',
    searchExample: 'ID, plat, nama, telefon',
    searchingAll: 'Mencari dalam semua tempahan, tanpa penapis',
    state: 'Status',
    allStates: 'Semua status',
    allRoutes: 'Semua laluan',
    customer: 'Pelanggan',
    empty: 'Tiada tempahan ditemui',
    emptyBody:
      'Tempahan baharu muncul di sini secara automatik. Jika tempahan yang dicari tiada, semak penapis.',
    noMatchBody:
      'Semak ID atau nombor plat, atau cuba sebahagian nama atau nombor telefon yang lengkap.',
    noneOpen: 'Imbas atau taip ID tempahan dan tekan Enter, atau pilih satu baris.',
  },
  update: {
    title: 'Kemas kini tempahan',
    nextState: 'Status seterusnya',
    noteHint: 'Pelanggan dapat melihat nota ini.',
    save: 'Simpan kemas kini',
    change: 'Ubah tempahan',
    confirmTitle: (plate, status) => `Tandakan ${plate} sebagai ${common.statuses[status]}?`,
    confirmBody: (booking) =>
      `${common.vehicleName(booking)}, tempahan ${booking.booking_code}. Pelanggan akan melihatnya, dan tindakan ini muktamad.`,
    mayCollect: 'Hanya boleh diambil oleh',
    namedCollector: 'Wakil pengambilan',
    confirm: 'Ya, simpan',
    keep: 'Tidak jadi',
    subject: (plate, status) => `${plate} sebagai ${common.statuses[status]}`,
    saved: (plate, status) => `${plate} disimpan sebagai ${common.statuses[status]}`,
    moved: (status) =>
      `Tempahan ini telah dikemas kini dari skrin lain. Statusnya kini ${common.statuses[status]}.`,
    overtaken: (status) => `Tidak disimpan: status tempahan ini kini ${common.statuses[status]}.`,
    alreadyDone: (status) =>
      `Sudah dibuat: tempahan ini telah ditandakan sebagai ${common.statuses[status]} dari skrin lain.`,
    unsentNote: (note) => `Nota anda tidak dihantar: “${note}”`,
    finished: 'Tempahan ini telah tamat dan tidak boleh dikemas kini lagi.',

    sendNote: 'Hantar nota sahaja',
    noteSubject: (plate) => `nota untuk ${plate}`,
    noteSent: (plate) => `Nota ditambah untuk ${plate}`,

    sailing: 'Pelayaran',
    noSailing: 'Tidak dinyatakan',
    sailingName: (sailing) => `${sailing.vessel}, ${common.shortDate(sailing.departs_on)}`,
    moveShip: 'Pindah ke pelayaran lain',
    moveShipBody: (plate) =>
      `Untuk kenderaan yang tertinggal kapal. Pelanggan akan dimaklumkan tentang tarikh baharu bagi ${plate}.`,
    confirmMove: 'Ya, pindahkan',
    movedShip: (plate, vessel) => `${plate} kini di atas kapal ${vessel}`,

    wrongClass: (booking, usual) =>
      `Ditempah dalam kelas ${common.sizeClasses[booking.size_class]}, tetapi model ini biasanya dihantar dalam kelas ${common.sizeClasses[usual]}.`,
    correctClass: (usual) => `Betulkan kepada ${common.sizeClasses[usual]}`,
    corrected: (plate, usual) => `${plate} kini ditempah dalam kelas ${common.sizeClasses[usual]}`,
  },
};
