import { formatPhone } from '../../domain/phone.js';
import { csvHeading, csvLines } from '../spreadsheet.js';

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
  const rows = vehicles.map((vehicle) => columns.map(([, cellOf]) => cellOf(vehicle)));
  return csvHeading(columns.map(([heading]) => heading)) + csvLines(rows);
}
