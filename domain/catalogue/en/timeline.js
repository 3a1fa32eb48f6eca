import { unbroken } from '../../text.js';
import { common } from './common.js';

const { date, shortDate, labels } = common;
const wholeDate = (day) => unbroken(shortDate(day));

export const timeline = {
  entries: {
    titles: {
      amended: 'Booking changed',
      collector: 'Collector changed',
      collectorNamed: 'Collector named',
      collectorRemoved: 'Collector removed',
      moved: 'Moved to another ship',
      note: 'Note from the port',
      schedule: 'Sailing changed',
      delayed: 'Arrival delayed',
      other: 'Update',
    },
    fields: {
      vessel: 'Ship',
      departs_on: 'Departure',
      arrives_on: 'Arrival',
      dropoff_date: labels.dropoff,
      plate: labels.plate,
      make: labels.make,
      model: labels.model,
      colour: labels.colour,
      size_class: labels.sizeClass,
      quoted_price_myr: labels.fare,
      note: labels.note,
      collector_name: 'Collector',
      collector_phone: "Collector's number",
    },
    changed: (field, from, to) => `${field}: ${from} → ${to}`,
    added: (field, value) => `${field}: ${value}`,
    removed: (field) => `${field}: removed`,
    by: { you: 'By you', customer: 'By the customer', port: 'By the port' },
  },
  outlook: {
    sentences: {
      missed: (outlook) => `Your vehicle was due at the port on ${date(outlook.date)}.`,
      expected: ({ sailing }) =>
        `Expected on ${sailing.vessel}, leaving ${wholeDate(sailing.departs_on)}, arriving about ${wholeDate(sailing.arrives_on)}`,
      aboard: ({ sailing }) =>
        `Aboard ${sailing.vessel}, arriving about ${shortDate(sailing.arrives_on)}`,
      late: ({ sailing }) =>
        `${sailing.vessel} was due on ${wholeDate(sailing.arrives_on)}. The port has not given a new date yet.`,
      ready: (outlook) => `Arrived on ${date(outlook.date)}`,
    },
    headlines: { missed: 'Drop-off missed', late: 'Running late', ready: 'Ready to collect' },
    aboard: (vessel) => `Aboard ${vessel}`,
    arrives: 'Arrives about',
    earlier: (day) => `was ${shortDate(day)}`,
    changed: (day, earlier) => `${shortDate(day)} (was ${shortDate(earlier)})`,
    due: (day) => `due ${shortDate(day)}`,
    newDate: 'Choose a new date',
  },
};
