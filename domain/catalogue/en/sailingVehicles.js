import { common } from './common.js';

const WHEREABOUTS = {
  confirmed: 'Not received yet',
  received_at_port: 'In yard',
  dispatched: 'Aboard',
};

const vehicles = (count) => (count === 1 ? '1 vehicle' : `${count} vehicles`);

export const sailingVehicles = {
  lists: 'Vehicles',
  aboard: (count) => `Aboard (${count})`,
  yard: (count) => `In yard (${count})`,
  find: 'Find by plate, ID or name',
  ticked: (count, all) => `${count} of ${all} ticked`,
  tickAll: 'Tick all',
  untickAll: 'Untick all',
  isNew: 'New',
  unexpected: 'Not expected',
  whereabouts: (status) => WHEREABOUTS[status] ?? common.statuses[status],
  newcomers: (count) =>
    `${vehicles(count)} joined this list after you opened it, and will not move unless ticked.`,
  noMatch: 'No vehicle here matches',
  noMatchBody: 'Check the plate, or look the booking up in the queue.',
  actions: {
    depart: {
      empty: 'No vehicles in the yard',
      emptyBody: 'Vehicles for this route are listed here once they are received.',
      button: (count) => `Depart with ${vehicles(count)}`,
      title: (vessel, count) => `Mark ${vessel} as departed with ${vehicles(count)}?`,
      left: (count) => `Staying in the yard: ${vehicles(count)}`,
      confirm: 'Yes, depart',
      subject: (vessel) => `the departure of ${vessel}`,
      done: (vessel, count) => `${vessel} departed with ${vehicles(count)}`,
    },
    add: {
      empty: 'No vehicles in the yard',
      emptyBody: 'A vehicle that sailed but was not ticked would be listed here.',
      button: (count) => `Add ${vehicles(count)} to this ship`,
      title: (vessel, count) => `Add ${vehicles(count)} to ${vessel}?`,
      left: (count) => `Staying in the yard: ${vehicles(count)}`,
      confirm: 'Yes, add',
      subject: (vessel) => `the vehicles added to ${vessel}`,
      done: (vessel, count) => `${vehicles(count)} added to ${vessel}`,
    },
    arrive: {
      empty: 'No vehicles aboard',
      emptyBody: 'Vehicles that have arrived stay on the manifest.',
      button: (count) => `Arrive with ${vehicles(count)}`,
      title: (vessel, count) => `Mark ${vessel} as arrived with ${vehicles(count)}?`,
      left: (count) => `Staying aboard: ${vehicles(count)}`,
      confirm: 'Yes, arrive',
      subject: (vessel) => `the arrival of ${vessel}`,
      done: (vessel, count) => `${vessel} arrived with ${vehicles(count)}`,
    },
  },
  otherPort: {
    depart: (port) => `This ship leaves from ${common.ports[port]}, not from your port.`,
    add: (port) => `This ship left from ${common.ports[port]}, not from your port.`,
    arrive: (port) => `This ship arrives at ${common.ports[port]}, not at your port.`,
  },
  listed: {
    departs_on: (date) => `This ship is listed to leave on ${common.date(date)}, not today.`,
    arrives_on: (date) => `This ship is listed to arrive on ${common.date(date)}, not today.`,
  },
  realDates: 'Check the dates below. They replace the listed ones.',
  rightShip: 'I have checked that this is the right ship',
  scan: {
    ticked: (plate) => `${plate} ticked`,
    refused: (count) => (count === 1 ? '1 scan was not ticked' : `${count} scans were not ticked`),
    unknown: (name) => `${name}: no booking has this ID`,
    unreachable: (name) => `${name}: not on this list, and it couldn't be looked up`,
    saving: (name) => `${name}: scanned during a save`,
    otherRoute: (name, booking) => `${name}: booked for ${common.route(booking.route_id)}`,
    notReceived: (name) => `${name}: not received yet. Receive it in the queue first`,
    inYard: (name) => `${name}: in the yard, not aboard`,
    aboard: (name) => `${name}: already aboard`,
    otherShip: (name) => `${name}: dispatched, but not on this ship`,
    finished: (name, booking) => `${name}: already ${common.statuses[booking.status]}`,
  },
  confirmBody: 'Each customer will see it, and it cannot be undone.',
  plates: (plates, others) => plates.join(', ') + (others ? ` and ${others} more` : ''),
  tooMany: (most) => `Up to ${most} vehicles at a time. Untick some, and move them next.`,
  skipped: (count) => `${vehicles(count)} did not move`,
  reasons: {
    not_found: 'No longer booked',
    other_route: 'Booked on another route',
    wrong_status: 'No longer in the yard',
    not_aboard: 'Not aboard this ship',
    already_moved: 'Already moved by someone else',
  },
  dismiss: 'Got it',
};
