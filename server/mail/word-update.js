import { arrivalOf, wordArrival } from '../../domain/arrival.js';
import { isVisitDue, nextVisit, portDetails, whatToBring } from '../../domain/port-visit.js';
import { wordNews } from '../../domain/timeline.js';

const lines = (...parts) => parts.filter(Boolean).join('\n');

function wordOpening(text, booking, entries) {
  if (!entries) return { title: text.statuses[booking.status], news: text.mail.summary };
  const { title, lines: details } = wordNews(text, entries);
  return { title, news: lines(title, text.instant(entries[0].created_at), ...details) };
}

/** The visit that is due, with as much of where, when and what to bring as the operator gave. */
function wordVisit(text, { booking, operator, language }) {
  const { mail } = text;
  const visit = nextVisit(booking.status);
  const { id, terminal, address, hours, phone } = portDetails(operator, visit, booking.route_id);
  const bring = whatToBring(operator, visit, language).map((item) => `- ${item}`);
  return [
    lines(
      visit === 'dropoff' ? text.detail.next.confirmed(booking) : mail.ready(text.ports[id]),
      terminal,
      address,
      hours && mail.detail(mail.hours, hours),
      phone && mail.detail(mail.phone, phone),
    ),
    bring.length > 0 && lines(`${text.visits[visit].bring}:`, ...bring),
  ];
}

/**
 * The mail about the `entries` that one action wrote, or with none, about where the booking stands.
 * The news is as it was written. What follows is as of now, since a mail can wait for days.
 */
export function wordUpdate(text, about) {
  const { booking, entries, link } = about;
  const { labels, mail } = text;
  const { title, news } = wordOpening(text, booking, entries);
  const arrival = arrivalOf(booking);
  const visitDue = isVisitDue(booking.status) && arrival.kind !== 'missed';
  const summary = lines(
    mail.detail(labels.bookingId, booking.booking_code),
    mail.detail(labels.plate, booking.plate),
    mail.detail(labels.vehicle, text.vehicleName(booking)),
    mail.detail(labels.route, text.route(booking.route_id)),
    mail.statusNow(text.statuses[booking.status]),
    wordArrival(text, arrival),
  );
  const paragraphs = [
    news,
    ...(visitDue ? wordVisit(text, about) : []),
    summary,
    link && mail.detail(mail.link, link),
    mail.howToStop,
  ];
  return {
    subject: mail.updateSubject({ ...booking, title }),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
