import { wordChanges } from '@seberang/domain/timeline';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';

/** Who entered the booking's status and when, as `[time, clerk]`, once its timeline has loaded. */
function entered(text, { events, status }) {
  const event = events?.findLast((one) => one.status === status);
  return [event && text.instant(event.created_at), event?.actor_name];
}

/** The words for each outcome of `counterWork` that is no work for this desk. */
const WHY_NOT = {
  leavesElsewhere: (why, { route_id }) => why.leavesElsewhere(route_id),
  waitsElsewhere: (why, { route_id }) => why.waitsElsewhere(route_id),
  arrivedElsewhere: (why, { route_id }) => why.arrivedElsewhere(route_id),
  atSea: (why, { sailing }, text) => why.atSea(sailing && text.shortDate(sailing.arrives_on)),
  alreadyReceived: (why, booking, text) => why.alreadyReceived(...entered(text, booking)),
  alreadyCollected: (why, booking, text) => why.alreadyCollected(...entered(text, booking)),
  cancelled: (why) => why.cancelled,
};

function Meanwhile({ status, meanwhile: { changes, moved, wanted }, urgent }) {
  const text = useText();
  const words = text.staffUpdate;
  const lines = wordChanges(text, { ...changes, status: undefined }).join('\n');
  const say = !wanted ? words.moved : wanted === status ? words.alreadyDone : words.overtaken;
  const title = moved ? say(status) : wanted ? words.changedUnsaved : words.changed;
  const said = lines ? { title, message: lines } : { message: title };
  return <Banner urgent={urgent} key={title + lines} tone="warning" {...said} />;
}

/**
 * Why Enter does nothing here: what has changed meanwhile, and why it is not this desk's work. It
 * leads the screen, where it is `urgent`, and the confirmation repeats it.
 */
export function Warnings({ update: { booking, outcome, meanwhile, choices, form }, urgent }) {
  const text = useText();
  const words = text.staffUpdate;
  const note = form.values.note.trim();
  const why = WHY_NOT[outcome]?.(words.why, booking, text);
  const said = choices.length ? { message: why } : { title: why, message: words.finished };
  return (
    <>
      {meanwhile && <Meanwhile status={booking.status} meanwhile={meanwhile} urgent={urgent} />}
      {why && <Banner tone="warning" icon="hand-back-right" {...said} />}
      {!choices.length && note && <Banner tone="warning" message={words.unsentNote(note)} />}
    </>
  );
}

/** Says that a vehicle has come before its day. It is received as usual. */
export function EarlyNotice({ update: { booking, outcome } }) {
  const text = useText();
  if (outcome !== 'receiveEarly') return null;
  return <Banner message={text.staffUpdate.early(text.shortDate(booking.dropoff_date))} />;
}
