import { sailingWindow } from '@seberang/domain/sailing';
import { useDated } from '../../hooks/useToday';
import { DateField } from '../../components/kit/DateField';
import { ScrollTarget } from '../../components/kit/ScrollArea';

/** A form's field for one of a sailing's dates. Other props go to its DateField. */
export function SailingDate({ form, name, ...field }) {
  const { ref, value, error, onChangeText } = form.field(name);
  const days = useDated(sailingWindow);
  return (
    <ScrollTarget ref={ref}>
      <DateField {...{ value, error }} {...days} onChange={onChangeText} {...field} />
    </ScrollTarget>
  );
}
