import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { fareOf } from '../../shipment/tariff';
import { useHasDraft } from '../../stores/draft';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Button, IconButton } from '../kit/Button';
import { Placeholder } from '../kit/EmptyState';
import { BackHeader, onDark } from '../kit/Header';
import { LastUpdated } from '../kit/LastUpdated';
import { Screen } from '../kit/Screen';
import { ScrollArea } from '../kit/ScrollArea';
import { Text } from '../kit/Text';
import { DiscardSheet } from './DiscardSheet';
import { Steps } from './Steps';

function RunningFare({ tariff, fields }) {
  const text = useText();
  if (!tariff || !fields.route_id || !fields.size_class) return null;
  const price = fareOf(tariff, fields.route_id, fields.size_class);
  return (
    <View testID="running-fare" aria-live="polite" accessible style={layout.spread}>
      <Text variant="label" colour={colours.label}>
        {text.size.fareFor(fields.size_class)}
      </Text>
      <Text variant="section" colour={price ? colours.accent : colours.danger}>
        {price ? formatPrice(price) : text.size.noFare}
      </Text>
    </View>
  );
}

/** The frame of a booking step. Its content shows once the tariff, a resource, has loaded. */
export function StepFrame({ step, tariff, fields, button, offlineText, children }) {
  const text = useText();
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  const [discarding, setDiscarding] = useState(false);
  const discard = hasDraft && (
    <IconButton
      icon="trash-can-outline"
      label={text.draft.discard}
      onPress={() => setDiscarding(true)}
      {...onDark}
    />
  );

  return (
    <Screen
      ground="backdrop"
      offlineText={offlineText}
      header={
        <BackHeader dark title={text.steps.title} action={discard}>
          <Steps step={step} />
        </BackHeader>
      }
      footer={
        <>
          <RunningFare tariff={tariff.data} fields={fields} />
          <Button {...button} disabled={button.disabled || !tariff.data} />
        </>
      }
    >
      <ScrollArea>
        {tariff.data ? children : <Placeholder resource={tariff} cards={3} />}
        <LastUpdated resource={tariff} />
      </ScrollArea>
      {discarding && (
        <DiscardSheet onDiscarded={navigation.popToTop} onClose={() => setDiscarding(false)} />
      )}
    </Screen>
  );
}
