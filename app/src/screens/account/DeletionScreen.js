import { StyleSheet, View } from 'react-native';
import { REASON_LIMIT } from '@seberang/domain/account';
import { useActiveBookings } from '../../api/bookings';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { BackHeader } from '../../components/kit/Header';
import { Banner, WriteError } from '../../components/kit/Banner';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Hint, Text } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { useDeletion } from './useDeletion';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

export function DeletionScreen() {
  const text = useText();
  const words = text.deletion;
  const heldUp = useActiveBookings().data?.length > 0;
  const deletion = useDeletion();
  const { request, form, write, withdrawal } = deletion;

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
              onPress={deletion.withdraw}
              {...withdrawal.button}
            />
          </>
        ) : (
          <Button
            look="danger"
            label={words.submit}
            disabled={write.button.disabled}
            onPress={deletion.ask}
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
      {deletion.asking && (
        <ConfirmSheet
          title={words.confirmTitle}
          body={words.confirmBody}
          confirm={words.confirm}
          keep={words.keep}
          write={write}
          onConfirm={deletion.submit}
          onClose={deletion.stopAsking}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bullet: { flexDirection: 'row', gap: space.s } });
