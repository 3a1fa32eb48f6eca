import { currentTime } from '@seberang/domain/clock';
import { portOf, whatToBring } from '@seberang/domain/errand';
import { catalogueOf } from '@seberang/domain/language';
import { formatPrice } from '@seberang/domain/money';
import { wordOutlook } from '@seberang/domain/outlook';
import { formatPhone } from '@seberang/domain/phone';
import { colours } from '../styles/theme';
import { html, page } from './html';
import { qrCode } from './qrCode';

// Sizes are in em, so that the whole page follows the body's.
const styleAt = (points) => `
  body { font-size: ${points}pt; color: ${colours.heading} }
  h1 { font-size: 2em; line-height: 1.15 }
  h2 { font-size: 1.15em; margin-bottom: .4em; color: ${colours.accent} }
  h3 { font-size: 1em; margin: .7em 0 .2em }
  ul { padding-left: 1.2em }
  header { padding-bottom: 1em; border-bottom: 3pt solid ${colours.brand} }
  small, dt, footer { font-size: 1em; color: ${colours.secondary} }
  section, footer { margin-top: 1.4em }
  .id { display: flex; align-items: center; justify-content: space-between; gap: 1em;
    padding: .3em .3em .3em 1.4em; border: 1pt solid ${colours.muted}; border-radius: 1.2em }
  .id svg { flex: none; width: 38mm; height: 38mm }
  .code { font-size: 3em; font-weight: bold; line-height: 1.2 }
  .code span { margin-right: .3em }
  .route { font-size: 1.3em; font-weight: bold }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 2em }
  dl { display: grid; grid-template-columns: 7.5em 1fr; gap: .3em .8em }
  dd { font-weight: bold }
  .fare { display: flex; align-items: center; justify-content: space-between; gap: 1em;
    padding: .8em 0; border: dashed ${colours.muted}; border-width: 1.5pt 0 }
  .fare > b { font-size: 2em; white-space: nowrap; color: ${colours.accent} }
`;

const facts = (rows) =>
  html`<dl>
    ${rows
      .filter(([, value]) => value)
      .map(
        ([label, value]) =>
          html`<dt>${label}</dt>
            <dd>${value}</dd>`,
      )}
  </dl>`;

const contact = (...parts) => parts.filter(Boolean).join(' · ');

function errandColumn(errand, { booking, operator, language }) {
  const text = catalogueOf(language);
  const port = portOf(errand, booking.route_id);
  const { terminal, address, hours, phone } = operator?.ports?.[port] ?? {};
  const items = whatToBring(operator, errand, language);
  return html`<div>
    <h2>${text.errands[errand].where}</h2>
    <b>${text.ports[port]}</b>
    ${[terminal, address, hours, phone].map((line) => line && html`<p>${line}</p>`)}
    ${
      items.length > 0 &&
      html`<h3>${text.errands[errand].bring}</h3>
        <ul>
          ${items.map((item) => html`<li>${item}</li>`)}
        </ul>`
    }
  </div>`;
}

/** The page has no script to measure itself, so its type shrinks with the amount of text. */
function typeSize(body) {
  const words = body.source.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  const lines = body.source.split('<li>').length;
  return Math.min(10, 10 * Math.sqrt(1500 / (words.length + 12 * lines))).toFixed(1);
}

/** A booking's confirmation, as one A4 page of HTML. `outlook` is from `outlookOf`. */
export function confirmationPage({ booking, outlook, customer, operator, language }) {
  const text = catalogueOf(language);
  const { labels, confirmation: words } = text;
  const { booking_code: code, collector_name, collector_phone } = booking;
  const groups = [code.slice(0, 2), code.slice(2, 6), code.slice(6)];
  const details = { booking, operator, language };
  const body = html`
    <header>
      <h1>${words.title}</h1>
      <p>${contact(operator?.name ?? text.brand, operator?.phone, operator?.email)}</p>
    </header>
    <section class="id">
      <div>
        <small>${labels.bookingId}</small>
        <p class="code">${groups.map((group) => html`<span>${group}</span>`)}</p>
        <p class="route">${text.route(booking.route_id)}</p>
      </div>
      ${qrCode(code)}
    </section>
    <section class="columns">
      <div>
        <h2>${words.booking}</h2>
        ${facts([
          [words.customer, contact(customer.full_name, formatPhone(customer.phone))],
          [
            text.entries.fields.collector_name,
            collector_name && contact(collector_name, formatPhone(collector_phone)),
          ],
          [words.status, text.statuses[booking.status]],
          [words.booked, text.instant(booking.created_at)],
          [labels.dropoff, text.date(booking.dropoff_date)],
          [words.sailing, outlook.sailing && wordOutlook(text, outlook)],
        ])}
      </div>
      <div>
        <h2>${labels.vehicle}</h2>
        ${facts([
          [labels.plate, booking.plate],
          [text.vehicleTypes[booking.vehicle_type], text.vehicleName(booking)],
          [labels.sizeClass, text.sizeClasses[booking.size_class]],
          [labels.colour, text.colour(booking.colour)],
          [labels.note, booking.note?.replaceAll('\n', ' / ')],
        ])}
      </div>
    </section>
    <section class="fare">
      <div>
        <b>${text.detail.quoted}</b>
        <p>${words.notReceipt}</p>
      </div>
      <b>${formatPrice(booking.quoted_price_myr)}</b>
    </section>
    <section class="columns">
      ${errandColumn('dropoff', details)} ${errandColumn('collection', details)}
    </section>
    <footer>${words.asOf(currentTime())}</footer>
  `;
  return page({ language, title: `${words.title} ${code}`, style: styleAt(typeSize(body)), body });
}
