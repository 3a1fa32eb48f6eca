import { wordArrival } from '@seberang/domain/arrival';
import { isDueWhenShut } from '@seberang/domain/closed-days';
import { today } from '@seberang/domain/dates';
import { catalogueOf } from '@seberang/domain/language';
import { nextVisit, portDetails, whatToBring } from '@seberang/domain/port-visit';

const lines = (...parts) => parts.filter(Boolean).join('\n');

/** An active booking's next visit as plain text: the ID, plate, date, port and what to bring. */
export function visitMessage({ booking, arrival, operator, language }) {
  const text = catalogueOf(language);
  const { fact, dropOffOn, notYet } = text.detail.share;
  const visit = nextVisit(booking.status);
  const { id, terminal, address, hours, phone } = portDetails(operator, visit, booking.route_id);
  const items = whatToBring(operator, visit, language);
  const { where, bring } = text.visits[visit];
  const when =
    visit === 'dropoff'
      ? lines(
          dropOffOn(booking.dropoff_date),
          isDueWhenShut(operator, booking, today()) && text.shipChoice.shut(booking),
        )
      : lines(
          arrival.kind === 'ready' ? text.arrival.headlines.ready : notYet,
          wordArrival(text, arrival),
        );
  return [
    lines(
      fact(text.labels.bookingId, booking.booking_code),
      fact(text.labels.vehicle, `${text.vehicleName(booking)}, ${booking.plate}`),
      when,
    ),
    lines(fact(where, text.ports[id]), terminal, address, hours, phone),
    items.length > 0 && lines(bring, ...items.map((item) => `- ${item}`)),
  ]
    .filter(Boolean)
    .join('\n\n');
}
