import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deletionForm, REASON_LIMIT } from '@seberang/domain/account';
import { useMe } from '../api/account';
import { useActiveBookings } from '../api/bookings';
import { useRequestDeletion, useWithdrawDeletion } from '../api/deletion';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { ConfirmSheet } from '../components/kit/ConfirmSheet';
import { BackHeader } from '../components/kit/Header';
import { Banner, WriteError } from '../components/kit/Banner';
import { Screen } from '../components/kit/Screen';
import { ScrollArea } from '../components/kit/ScrollArea';
import { Hint, Text } from '../components/kit/Text';
import { TextField } from '../components/kit/TextField';
import { useText } from '../stores/language';
import { useForm } from '../hooks/useForm';
import { showToast } from '../stores/toast';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';

export function DeletionScreen() {
  const text = useText();
  const request = useMe().data?.deletion_request;
  const heldUp = useActiveBookings().data?.length > 0;
  const write = useRequestDeletion();
  const withdrawal = useWithdrawDeletion();
  const form = useForm(deletionForm);
  const [asking, setAsking] = useState(false);
  const words = text.deletion;
  const ask = () => form.submit(() => setAsking(true));
  const submit = form.sender(write, () => {
    setAsking(false);
    form.clear();
    showToast(words.received);
  });
  function withdraw() {
    setAsking(false);
    write.reset();
    withdrawal.send(request.id, { onSuccess: () => showToast(words.withdrawn) });
  }

  return (
    <Screen
      header={<BackHeader title={words.title} />}
      footer={
        request ? (
          <>
            <WriteError error={withdrawal.error} />
            <Button
              look="secondary"
              label={words.withdraw}
              onPress={withdraw}
              {...withdrawal.button}
            />
          </>
        ) : (
          <Button
            look="danger"
            label={words.submit}
            disabled={write.button.disabled}
            onPress={ask}
          />
        )
      }
    >
      <ScrollArea readOnly={Boolean(request)}>
        {request && (
          <Banner
            urgent
            tone="success"
            title={words.pending}
            message={words.pendingSince(request.created_at)}
          />
        )}
        {heldUp && <Banner tone="warning" message={words.heldUp} />}
        <Banner tone="danger" icon="alert" title={words.warning} message={words.removedIntro}>
          {words.removed.map((item) => (
            <View key={item} style={styles.bullet}>
              <Hint colour={colours.danger}>•</Hint>
              <Hint colour={colours.danger} style={layout.fill}>
                {item}
              </Hint>
            </View>
          ))}
        </Banner>
        <Card>
          <Text variant="lead" heading={2}>
            {words.processTitle}
          </Text>
          <Text colour={colours.label}>{words.process}</Text>
          {!request && (
            <TextField
              {...form.field('reason')}
              multiline
              label={text.labels.optionalReason}
              limit={REASON_LIMIT}
            />
          )}
        </Card>
      </ScrollArea>
      {asking && !request && (
        <ConfirmSheet
          title={words.confirmTitle}
          body={words.confirmBody}
          confirm={words.confirm}
          keep={words.keep}
          write={write}
          onConfirm={submit}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bullet: { flexDirection: 'row', gap: space.s } });
