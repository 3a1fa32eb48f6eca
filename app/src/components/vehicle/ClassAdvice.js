import { recogniseOtherType } from '@seberang/domain/vehicle-search';
import { classAdvice } from '@seberang/domain/class-advice';
import { answerOf, movesOf } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { Banner } from '../kit/Banner';

/** Says when the vehicle usually ships in another class, and offers the switch. It never blocks. */
export function ClassAdvice({ tariff, fields, onChange, locked, typeFixed }) {
  const text = useText();
  const advice = classAdvice(tariff, fields);
  if (!advice) {
    const misplaced = recogniseOtherType(fields);
    if (!misplaced) return null;
    const move = !typeFixed && {
      label: text.size.moveTo[misplaced.vehicle_type],
      icon: 'swap-horizontal',
      disabled: locked,
      onPress: () => movesOf(fields, misplaced).forEach((edit) => onChange(edit)),
    };
    return <Banner urgent tone="warning" message={text.size.otherType(misplaced)} action={move} />;
  }

  const message = text.size.advice(advice);
  if (!advice.canSwitch)
    return <Banner tone="warning" title={message} message={text.size.usualUnavailable} />;

  const usual = advice.vehicle.size_class;
  const action = {
    label: text.size.switchTo(usual),
    icon: 'swap-horizontal',
    disabled: locked,
    onPress: () => onChange(answerOf(usual)),
  };
  return <Banner tone="warning" message={message} action={action} />;
}
