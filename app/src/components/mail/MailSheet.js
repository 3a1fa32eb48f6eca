import { mailCodeForm } from '@seberang/domain/account';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../stores/language';
import { colours } from '../../styles/theme';
import { Banner, WriteError } from '../kit/Banner';
import { Button } from '../kit/Button';
import { OfflineBanner } from '../kit/OfflineBanner';
import { Sheet } from '../kit/Sheet';
import { SheetInput } from '../kit/SheetLayer';
import { Hint, Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { ResendButton } from './ResendButton';

/** Turns e-mail updates on: says what they are, mails a code to `email`, and takes it back. */
export function MailSheet({ email, requestCode, turnOn, onDone, onClose }) {
  const words = useText().mailUpdates;
  const form = useForm(mailCodeForm);
  const [step, setStep] = useState('intro');
  const busy = requestCode.button.busy || turnOn.button.busy;
  const submit = form.sender(turnOn, onDone);
  const askThen = (next) => () => requestCode.send({}, { onSuccess: () => setStep(next) });
  const errors = (
    <>
      <OfflineBanner />
      <WriteError error={requestCode.error} />
      <WriteError error={turnOn.error} />
    </>
  );

  return (
    <Sheet title={words.title} busy={busy} onClose={onClose}>
      {step === 'intro' ? (
        <>
          <Text colour={colours.label}>{words.what}</Text>
          <Text colour={colours.label}>{words.confirmFirst(email)}</Text>
          {errors}
          <Button label={words.send} onPress={askThen('code')} {...requestCode.button} />
          <Button look="plain" label={words.haveCode} onPress={() => setStep('code')} />
        </>
      ) : (
        <>
          <Text colour={colours.label}>{words.enterCode(email)}</Text>
          <TextField
            {...form.field('code')}
            as={SheetInput}
            icon="numeric"
            label={words.code}
            inputMode="numeric"
            autoComplete="one-time-code"
            onDone={submit}
          />
          {step === 'resent' && requestCode.outcome === 'done' ? (
            <Banner title={words.resent} message={words.limits} />
          ) : (
            <Hint>{words.limits}</Hint>
          )}
          {errors}
          <Button label={words.turnOn} onPress={submit} {...turnOn.button} />
          <ResendButton purpose="mail_updates" write={requestCode} onPress={askThen('resent')} />
        </>
      )}
    </Sheet>
  );
}
