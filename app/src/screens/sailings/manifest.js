import { currentTime } from '@seberang/domain/clock';
import { formatPhone } from '@seberang/domain/phone';
import { colours } from '../../styles/theme';
import { html, page } from '../../documents/html';

const STYLE = `
  h1 { font-size: 16pt }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse; font-size: 8.5pt }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid ${colours.muted}; text-align: left; vertical-align: top }
  th, .whole { white-space: nowrap }
  tr { break-inside: avoid }`;

const row = (text) => (vehicle, index) =>
  html`<tr>
    <td class="whole">${index + 1}</td>
    <td class="whole"><b>${vehicle.plate}</b></td>
    <td class="whole">${vehicle.booking_code}</td>
    <td>${text.vehicleName(vehicle)}, ${text.colour(vehicle.colour)}</td>
    <td>${text.sizeClasses[vehicle.size_class]}</td>
    <td>${vehicle.customer.full_name}</td>
    <td class="whole">${formatPhone(vehicle.customer.phone)}</td>
  </tr>`;

/** The printable list of the vehicles on a sailing, in order of plate. */
export function manifestPage(text, { sailing, aboard }) {
  const { labels, manifest, sailings } = text;
  const { plate, bookingId, vehicle, sizeClass, phone } = labels;
  const titles = ['#', plate, bookingId, vehicle, sizeClass, text.queue.customer, phone];
  const byPlate = [...aboard].sort((one, other) => one.plate.localeCompare(other.plate));
  const title = `${manifest.title}: ${sailing.vessel}`;
  const body = html`<h1>${title}</h1>
    <p>${text.route(sailing.route_id)}</p>
    <p>${sailings.departs}: ${text.date(sailing.departs_on)}</p>
    <p>${sailings.arrives}: ${text.date(sailing.arrives_on)}</p>
    <table>
      <thead>
        <tr>
          ${titles.map((name) => html`<th>${name}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${byPlate.map(row(text))}
      </tbody>
    </table>
    <p><b>${manifest.total(aboard.length)}</b></p>
    <p>${manifest.printed(currentTime())}</p>`;
  return page({ language: text.language.tag, title, style: STYLE, body });
}
