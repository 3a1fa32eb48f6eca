import { NOTE_LIMIT } from '@seberang/domain/booking';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';
import { SheetInput } from '../../components/kit/SheetLayer';
import { TextField } from '../../components/kit/TextField';

const PLATES_NAMED = 12;

/** Asks before a sailing's vehicles move, and names those that will not. `move` is `useMoveForm`'s. */
export function MoveSheet({ sailing, move }) {
  const text = useText();
  const { action, going, staying } = move.proposal;
  const words = text.sailingVehicles.actions[action];
  const date =
    action === 'arrive'
      ? [text.sailings.arrives, text.date(sailing.arrives_on)]
      : [text.sailings.departs, text.date(sailing.departs_on)];
  const added = [text.sailingVehicles.lists, action === 'add' && platesOf(text, going)];
  return (
    <ConfirmSheet
      look="primary"
      title={words.title(sailing.vessel, going.length)}
      body={text.sailingVehicles.confirmBody}
      confirm={words.confirm}
      keep={text.sailings.keep}
      write={move.write}
      onConfirm={move.confirm}
      onClose={move.withdraw}
    >
      <Rows rows={[[text.labels.route, text.route(sailing.route_id)], date, added]} />
      {action !== 'add' && staying.length > 0 && (
        <Banner
          tone="warning"
          title={words.left(staying.length)}
          message={platesOf(text, staying)}
        />
      )}
      <TextField
        {...move.form.field('note')}
        as={SheetInput}
        label={text.labels.optionalNote}
        limit={NOTE_LIMIT}
      />
    </ConfirmSheet>
  );
}

function platesOf(text, vehicles) {
  const named = vehicles.slice(0, PLATES_NAMED).map(({ plate }) => plate);
  return text.sailingVehicles.plates(named, vehicles.length - named.length);
}

/** The vehicles that a move left as they were, by reason. */
export function SkippedVehicles({ skipped, onDismiss }) {
  const words = useText().sailingVehicles;
  if (!skipped.length) return null;
  const lines = Object.entries(words.reasons).flatMap(([reason, why]) => {
    const plates = skipped.filter((one) => one.reason === reason).map(({ plate }) => plate);
    return plates.length ? `${why}: ${plates.join(', ')}` : [];
  });
  return (
    <Banner
      tone="danger"
      title={words.skipped(skipped.length)}
      message={lines.join('\n')}
      action={{ label: words.dismiss, icon: 'check', onPress: onDismiss }}
    />
  );
}
