import { NOTE_LIMIT } from '@seberang/domain/booking';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { sailingWindow } from '@seberang/domain/sailing';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDated } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { RouteLine } from '../../components/booking/RouteLine';
import { WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { DateField } from '../../components/kit/DateField';
import { BackHeader } from '../../components/kit/Header';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea, ScrollTarget } from '../../components/kit/ScrollArea';
import { SelectField } from '../../components/kit/SelectField';
import { TextField } from '../../components/kit/TextField';

function SailingDate({ form, name, label }) {
  const { ref, value, error, onChangeText } = form.field(name);
  const days = useDated(sailingWindow);
  return (
    <ScrollTarget ref={ref}>
      <DateField {...{ label, value, error }} {...days} onChange={onChangeText} />
    </ScrollTarget>
  );
}

/** The screen for a new sailing, or for changing `sailing`, whose route is fixed. */
export function SailingForm({ title, sailing, form, write }) {
  const text = useText();
  const words = text.sailings;
  const { vessel, note } = form.values;
  const guard = useLeaveGuard(vessel !== (sailing?.vessel ?? '') || Boolean(note));
  const save = form.sender(write, (saved) => {
    showToast(words.saved(saved.vessel));
    guard.finish();
  });
  const footer = (
    <>
      <WriteError error={write.error} />
      <Button label={words.save} onPress={save} {...write.button} />
    </>
  );

  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      <ScrollArea>
        <Card>
          {sailing ? (
            <RouteLine routeId={sailing.route_id} />
          ) : (
            <SelectField
              label={text.labels.route}
              options={ROUTE_IDS.map((id) => [id, text.route(id)])}
              value={form.values.route_id}
              onChange={form.field('route_id').onChangeText}
            />
          )}
          <TextField
            {...form.field('vessel')}
            label={words.vessel}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <SailingDate form={form} name="departs_on" label={words.departs} />
          <SailingDate form={form} name="arrives_on" label={words.arrives} />
          {sailing && sailing.state !== 'planned' && (
            <TextField
              {...form.field('note')}
              multiline
              label={text.labels.optionalNote}
              hint={words.noteHint}
              limit={NOTE_LIMIT}
            />
          )}
        </Card>
      </ScrollArea>
      {guard.asking && (
        <ConfirmSheet
          {...text.change.leave}
          body={words.unsaved}
          onConfirm={guard.leave}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
