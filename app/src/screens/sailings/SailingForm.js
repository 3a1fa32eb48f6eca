import { NOTE_LIMIT } from '@seberang/domain/booking';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { checkForm } from '@seberang/domain/rule';
import { useReach } from '../../api/sailingDesk';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDated } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { RouteLine } from '../../components/booking/RouteLine';
import { WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { BackHeader } from '../../components/kit/Header';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { SelectField } from '../../components/kit/SelectField';
import { TextField } from '../../components/kit/TextField';
import { Toggle } from '../../components/kit/Toggle';
import { holding } from './holding';
import { SailingChanges } from './SailingChanges';
import { Reach } from './Reach';
import { SailingDate } from './SailingDate';

/**
 * The screen for a new sailing, or for changing `sailing`, whose route is fixed. `form` is
 * `useSailingFields`'s. Save waits until the clerk has been shown whom it reaches.
 */
export function SailingForm({ title, sailing, form, write, meanwhile }) {
  const text = useText();
  const words = text.sailings;
  const planned = !sailing || sailing.state === 'planned';
  const idle = Boolean(sailing) && !form.changed;

  const { values, errors } = useDated(() => checkForm(form.rules, form.values));
  // Only whether there is a note bears on the count, so typing it does not ask again.
  const reach = useReach(
    errors || idle ? undefined : { id: sailing?.id, ...values, note: values.note && '…' },
  );

  const guard = useLeaveGuard(form.changed);
  function onSent({ vessel }) {
    showToast(words.saved(vessel));
    guard.finish();
  }
  const save = form.sender(write, onSent, {
    toBody: (tidied) => ({ ...tidied, revision: sailing?.revision }),
  });
  const footer = (
    <>
      {meanwhile?.unseen ? (
        <SailingChanges meanwhile={meanwhile} onSeen={write.reset} />
      ) : (
        <WriteError error={write.error} />
      )}
      <Reach reach={reach} />
      <Button
        label={words.save}
        onPress={save}
        {...holding(write, idle || reach.counting || meanwhile?.unseen).button}
      />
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
          {planned && <SailingDate form={form} name="cutoff_on" label={words.cutoff} />}
          {planned && sailing && (
            <Toggle
              label={words.full}
              hint={words.fullHint}
              value={form.values.full}
              onChange={form.field('full').onChangeText}
            />
          )}
          <TextField
            {...form.field('note')}
            multiline
            label={words.reason}
            hint={words.noteHint}
            limit={NOTE_LIMIT}
          />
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
