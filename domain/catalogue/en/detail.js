import { common } from './common.js';

const { origin, destination } = common;

export const detail = {
  title: 'Your booking',
  titleFor: (booking) => `Booking for ${booking.plate}`,
  copyLabel: 'Copy booking ID',
  copied: 'Booking ID copied',
  qr: {
    show: 'Show QR code',
    title: 'Show this at the desk',
    picture: (code) => `QR code of booking ID ${code}`,
  },
  quoted: 'Quoted price',
  particulars: ({ size_class, colour }) =>
    `${common.sizeClasses[size_class]} · ${common.paint(colour)}`,
  ownNote: (note) => `Your note: ${note}`,
  timeline: 'Timeline',
  timeZone: 'Malaysian time',
  byClerk: (name) => `By ${name}`,
  enteredBy: (name) => `It had been entered by ${name}`,
  /** Each status's own name, or its first word. */
  stages: {
    confirmed: 'Confirmed',
    received_at_port: 'Received',
    dispatched: 'Dispatched',
    arrived: 'Arrived',
    collected: 'Collected',
  },
  progress: (number, count, stage) => `Stage ${number} of ${count}: ${stage}`,
  next: {
    confirmed: ({ route_id, dropoff_date }) =>
      `Next: bring your vehicle to ${origin(route_id)} on ${common.date(dropoff_date)}. Show your booking ID.`,
    received_at_port: ({ route_id }) =>
      `Next: we load your vehicle and sail for ${destination(route_id)}.`,
    dispatched: ({ route_id }) => `Next: the ship docks at ${destination(route_id)}.`,
    arrived: ({ route_id, collector_name }) =>
      collector_name
        ? `Next: you or ${collector_name} can collect the vehicle at ${destination(route_id)}.`
        : `Next: collect your vehicle at ${destination(route_id)} in person, or name a representative.`,
  },
  ended: {
    collected: {
      plain: 'This shipment is complete. Safe travels!',
      call: (whom) => `Found damage, or something missing? Call ${whom}.`,
    },
    cancelled: {
      plain: 'You can book the vehicle again at any time.',
      call: (whom) => `Questions? Call ${whom}.`,
    },
  },
  us: 'us',
  another: 'Ship another vehicle',
  share: {
    action: 'Share',
    why: 'With whoever goes to the port',
    copied: 'Details copied. Paste them into a message.',
    failed: "Couldn't share the details. Please try again.",
    fact: (label, value) => `${label}: ${value}`,
    dropOffOn: (day) => `Drop off on ${common.date(day)}`,
    notYet: 'Not ready to collect yet',
  },
};
