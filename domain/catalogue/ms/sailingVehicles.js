import { common } from './common.js';

const WHEREABOUTS = {
  confirmed: 'Belum diterima',
  received_at_port: 'Di yad',
  dispatched: 'Di kapal',
};

export const sailingVehicles = {
  lists: 'Kenderaan',
  aboard: (count) => `Di kapal (${count})`,
  yard: (count) => `Di yad (${count})`,
  find: 'Cari plat, ID, nama',
  ticked: (count, all) => `${count} daripada ${all} ditanda`,
  tickAll: 'Tandakan semua',
  untickAll: 'Nyahtanda semua',
  isNew: 'Baharu',
  unexpected: 'Tidak dijangka',
  whereabouts: (status) => WHEREABOUTS[status] ?? common.statuses[status],
  newcomers: (count) =>
    `${count} kenderaan masuk ke senarai ini selepas anda membukanya, dan tidak akan dikemas kini kecuali ditanda.`,
  noMatch: 'Tiada kenderaan yang sepadan di sini',
  noMatchBody: 'Semak nombor plat, atau cari tempahan itu dalam giliran.',
  actions: {
    depart: {
      empty: 'Tiada kenderaan di yad',
      emptyBody: 'Kenderaan bagi laluan ini disenaraikan di sini setelah diterima.',
      button: (count) => `Berlepas: ${count} kenderaan`,
      title: (vessel, count) => `${vessel} berlepas dengan ${count} kenderaan?`,
      left: (count) => `Kekal di yad: ${count} kenderaan`,
      confirm: 'Ya, berlepas',
      subject: (vessel) => `perlepasan ${vessel}`,
      done: (vessel, count) => `${vessel} telah berlepas dengan ${count} kenderaan`,
    },
    add: {
      empty: 'Tiada kenderaan di yad',
      emptyBody: 'Kenderaan yang sudah belayar tetapi tidak ditanda akan disenaraikan di sini.',
      button: (count) => `Tambah: ${count} kenderaan`,
      title: (vessel, count) => `Tambah ${count} kenderaan ke ${vessel}?`,
      left: (count) => `Kekal di yad: ${count} kenderaan`,
      confirm: 'Ya, tambah',
      subject: (vessel) => `kenderaan yang ditambah ke ${vessel}`,
      done: (vessel, count) => `${count} kenderaan ditambah ke ${vessel}`,
    },
    arrive: {
      empty: 'Tiada kenderaan di kapal',
      emptyBody: 'Kenderaan yang telah tiba kekal dalam manifes.',
      button: (count) => `Tiba: ${count} kenderaan`,
      title: (vessel, count) => `${vessel} tiba dengan ${count} kenderaan?`,
      left: (count) => `Kekal di kapal: ${count} kenderaan`,
      confirm: 'Ya, tiba',
      subject: (vessel) => `ketibaan ${vessel}`,
      done: (vessel, count) => `${vessel} telah tiba dengan ${count} kenderaan`,
    },
  },
  otherPort: {
    depart: (port) => `Kapal ini berlepas dari ${common.ports[port]}, bukan pelabuhan anda.`,
    add: (port) => `Kapal ini telah berlepas dari ${common.ports[port]}, bukan pelabuhan anda.`,
    arrive: (port) => `Kapal ini menuju ke ${common.ports[port]}, bukan pelabuhan anda.`,
  },
  listed: {
    departs_on: (date) =>
      `Kapal ini dijadualkan berlepas pada ${common.date(date)}, bukan hari ini.`,
    arrives_on: (date) => `Kapal ini dijadualkan tiba pada ${common.date(date)}, bukan hari ini.`,
  },
  realDates: 'Semak tarikh di bawah, yang akan menggantikan tarikh dalam jadual.',
  rightShip: 'Saya sudah pastikan ini kapal yang betul',
  scan: {
    ticked: (plate) => `${plate} ditanda`,
    refused: (count) => `${count} imbasan tidak ditanda`,
    unknown: (name) => `${name}: tiada tempahan dengan ID ini`,
    unreachable: (name) => `${name}: tiada dalam senarai ini, dan tidak dapat disemak`,
    saving: (name) => `${name}: diimbas semasa menyimpan`,
    otherRoute: (name, booking) => `${name}: ditempah untuk ${common.route(booking.route_id)}`,
    notReceived: (name) => `${name}: belum diterima. Terima dahulu di Giliran`,
    inYard: (name) => `${name}: di yad, bukan di kapal`,
    aboard: (name) => `${name}: sudah di kapal`,
    otherShip: (name) => `${name}: sudah berlepas, tetapi bukan dengan kapal ini`,
    finished: (name, booking) => `${name}: sudah berstatus ${common.statuses[booking.status]}`,
  },
  confirmBody: 'Setiap pelanggan akan melihatnya, dan tindakan ini muktamad.',
  plates: (plates, others) => plates.join(', ') + (others ? ` dan ${others} lagi` : ''),
  tooMany: (most) =>
    `Paling banyak ${most} kenderaan pada satu masa. Nyahtanda sebahagian, dan kemas kini bakinya kemudian.`,
  skipped: (count) => `${count} kenderaan tidak dikemas kini`,
  reasons: {
    not_found: 'Tempahan sudah tiada',
    other_route: 'Ditempah untuk laluan lain',
    wrong_status: 'Sudah tiada di yad',
    not_aboard: 'Tiada di atas kapal ini',
    already_moved: 'Sudah dikemas kini oleh orang lain',
  },
  dismiss: 'Faham',
};
