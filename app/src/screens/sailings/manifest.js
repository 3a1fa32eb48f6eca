import { currentTime } from '@seberang/domain/clock';
import { formatPhone } from '@seberang/domain/phone';
import { colours } from '../../styles/theme';
import { html, page } from '../../documents/html';

const STYLE = `
  h1 { font-size: 16pt }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse; font-size: 8.5pt }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid ${colours.muted}; text-align: left; vertical-align: top }
  th, .whole { white-space: nowrap }
  .box { width: 9pt; height: 9pt; border: 0.75pt solid }
  tr { break-inside: avoid }`;

const row = (text, whereabouts) => (vehicle, index) =>
  html`<tr>
    ${whereabouts ? html`<td><div class="box"></div></td>` : ''}
    <td class="whole">${index + 1}</td>
    <td class="whole"><b>${vehicle.plate}</b></td>
    <td class="whole">${vehicle.booking_code}</td>
    <td>${text.vehicleName(vehicle)}, ${text.colour(vehicle.colour)}</td>
    <td>${text.sizeClasses[vehicle.size_class]}</td>
    <td>${vehicle.customer.full_name}</td>
    <td class="whole">${formatPhone(vehicle.customer.phone)}</td>
    ${whereabouts ? html`<td>${whereabouts(vehicle)}</td>` : ''}
  </tr>`;

/**
 * The printable list of a sailing's `vehicles`, in order of plate. Before departure it is a loading
 * list, with a box to tick and where each vehicle is.
 */
export function manifestPage(text, sailing, vehicles) {
  const { labels, manifest, sailings } = text;
  const { plate, bookingId, vehicle, sizeClass, phone } = labels;
  const loading = sailing.state === 'planned';
  const whereabouts = loading && (({ status }) => text.sailingVehicles.whereabouts(status));
  const usual = ['#', plate, bookingId, vehicle, sizeClass, text.queue.customer, phone];
  const titles = loading ? ['✓', ...usual, labels.status] : usual;
  const byPlate = [...vehicles].sort((one, other) => one.plate.localeCompare(other.plate));
  const title = `${loading ? manifest.loadingList : manifest.title}: ${sailing.vessel}`;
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
        ${byPlate.map(row(text, whereabouts))}
      </tbody>
    </table>
    <p><b>${manifest.total(vehicles.length)}</b></p>
    <p>${manifest.printed(currentTime())}</p>`;
  return page({ language: text.language.tag, title, style: STYLE, body });
}
