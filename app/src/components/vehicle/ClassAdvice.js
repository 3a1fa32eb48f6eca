import { recogniseOtherType } from '@seberang/domain/vehicle-search';
import { classAdvice } from '@seberang/domain/class-advice';
import { answerOf } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { Banner } from '../kit/Banner';

/** Says when the vehicle usually ships in another class, and offers the switch. It never blocks. */
export function ClassAdvice({ tariff, fields, onChange }) {
  const text = useText();
  const advice = classAdvice(tariff, fields);
  if (!advice) {
    const misplaced = recogniseOtherType(fields);
    return misplaced && <Banner tone="warning" message={text.size.otherType(misplaced)} />;
  }

  const message = text.size.advice(advice);
  if (!advice.canSwitch)
    return <Banner tone="warning" title={message} message={text.size.usualUnavailable} />;

  const usual = advice.vehicle.size_class;
  const action = {
    label: text.size.switchTo(usual),
    icon: 'swap-horizontal',
    onPress: () => onChange(answerOf(usual)),
  };
  return <Banner tone="warning" message={message} action={action} />;
}
