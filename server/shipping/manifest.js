import { stringify } from 'csv-stringify/sync';
import { formatPhone } from '../../domain/phone.js';

// Excel would read these as a number or a date: the plates 1E5 and JUN2020, or a Saab 9-3.
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const NOT_KEPT_AS_TEXT = new RegExp(
  `^(?:0\\d+|\\d+\\.\\d*0|[\\d.]+e\\d+|\\d+[-/:][\\d/:-]+|${MONTH}[ -]?\\d+|\\d+[ -]?${MONTH}[ -]?\\d*)$`,
  'i',
);
const asText = (cell) => (NOT_KEPT_AS_TEXT.test(cell) ? `'${cell}` : cell);

/** A sailing's vehicles as a CSV file, in the words of the catalogue `text`. */
export function manifestCsv(text, vehicles) {
  const { labels } = text;
  const columns = [
    [labels.plate, (vehicle) => vehicle.plate],
    [labels.bookingId, (vehicle) => vehicle.booking_code],
    [labels.vehicleType, (vehicle) => text.vehicleTypes[vehicle.vehicle_type]],
    [labels.sizeClass, (vehicle) => text.sizeClasses[vehicle.size_class]],
    [labels.make, (vehicle) => vehicle.make],
    [labels.model, (vehicle) => vehicle.model],
    [labels.colour, (vehicle) => text.colour(vehicle.colour)],
    [labels.name, ({ customer }) => customer.full_name],
    [labels.phone, ({ customer }) => formatPhone(customer.phone)],
    [labels.status, (vehicle) => text.statuses[vehicle.status]],
  ];
  const rows = vehicles.map((vehicle) => columns.map(([, cellOf]) => asText(cellOf(vehicle))));
  return stringify([columns.map(([heading]) => heading), ...rows], {
    // Without the byte-order mark, Excel takes the file for Windows' own encoding.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where Excel splits on semicolons, one in bare text would start a cell of its own.
    quoted: true,
  });
}
