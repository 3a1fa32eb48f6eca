import { useDropoffWindow } from '../../hooks/useDropoffWindow';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { ExpectedSailing } from '../../components/booking/ExpectedSailing';
import { Card } from '../../components/kit/Card';
import { DateField } from '../../components/kit/DateField';
import { ScrollTarget } from '../../components/kit/ScrollArea';

/** The drop-off date, and the sailing that it would mean. */
export function DropoffFields({ form, sailings }) {
  const text = useText();
  const days = useDropoffWindow();
  const today = useToday();
  const { route_id, dropoff_date } = form.values;
  return (
    <Card>
      <ScrollTarget ref={form.anchor('dropoff_date')}>
        <DateField
          {...days}
          label={text.routeStep.date}
          hint={text.routeStep.dateHint}
          value={dropoff_date}
          error={form.errorOf('dropoff_date')}
          onChange={(date) => form.change({ dropoff_date: date })}
        />
      </ScrollTarget>
      {dropoff_date >= today && (
        <ExpectedSailing routeId={route_id} dropoffDate={dropoff_date} sailings={sailings} />
      )}
    </Card>
  );
}
