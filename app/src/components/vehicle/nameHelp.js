import { answerIn } from '@seberang/domain/shape-answer';
import { tidy } from '@seberang/domain/text';
import {
  recogniseOtherType,
  recogniseVehicle,
  suggestVehicles,
} from '@seberang/domain/vehicle-search';

/**
 * What to show under Make and Model: a shape `question`, or the `recognised` vehicle and other
 * `vehicles` to pick from. `typingIn` is the field that was typed in last, if any. A recognised
 * vehicle stands alone once the customer has `movedOn` to fill in something else.
 */
export function helpFor(fields, typingIn, movedOn) {
  const named = recogniseVehicle(fields);
  const answer = answerIn(fields);
  const listed = named && !named.unlisted ? named : undefined;
  if (answer) return { vehicles: [], question: { shape: answer.shape, listed } };
  if (recogniseOtherType(fields)) return { vehicles: [] };

  const recognised = named?.size_class ? named : undefined;
  if (recognised && movedOn) return { recognised, vehicles: [] };
  const unsettled = Boolean(tidy(fields.model)) && (Boolean(typingIn) || !fields.size_class);
  const field = typingIn ?? (unsettled && 'model');
  const isRecognised = ({ make, model }) => make === recognised?.make && model === recognised.model;
  const vehicles = field ? suggestVehicles(fields, field).filter((one) => !isRecognised(one)) : [];
  const unknown = unsettled && !recognised && !vehicles.length;
  return { recognised, vehicles, question: unknown ? { unknown } : undefined };
}
