import { useText } from '../../stores/language';
import { classAdvice } from '../../shipment/advice';
import { chooseClass } from '../../stores/draft';
import { Banner } from '../kit/Banner';

/** Says when the car usually ships in another class, and offers the switch. It never blocks. */
export function ClassAdvice({ tariff, fields }) {
  const text = useText();
  const advice = classAdvice(tariff, fields);
  if (!advice) return null;
  const message = text.size.advice(advice);
  if (!advice.canSwitch)
    return <Banner tone="warning" title={message} message={text.size.usualUnavailable} />;

  const usual = advice.car.size_class;
  const action = {
    label: text.size.switchTo(usual),
    icon: 'swap-horizontal',
    onPress: () => chooseClass(usual),
  };
  return <Banner tone="warning" message={message} action={action} />;
}
