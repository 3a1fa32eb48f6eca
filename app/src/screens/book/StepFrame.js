import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useText } from '../../stores/language';
import { useDraft, useHasDraft } from '../../stores/draft';
import { Button, IconButton } from '../../components/kit/Button';
import { DeferredOffscreen } from '../../components/kit/DeferredOffscreen';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader, onDark } from '../../components/kit/Header';
import { LastUpdated } from '../../components/kit/LastUpdated';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { DiscardSheet } from '../../components/draft/DiscardSheet';
import { RunningFare } from './RunningFare';
import { Steps } from './Steps';

/** The frame of a booking step. Its content shows once the tariff, a resource, has loaded. */
export function StepFrame({ step, tariff, fields, was, button, offlineText, children }) {
  const text = useText();
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  const checked = useDraft((draft) => draft.checked);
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
    <DeferredOffscreen>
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
            <RunningFare tariff={tariff.data} fields={fields} checked={checked} was={was} />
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
    </DeferredOffscreen>
  );
}
