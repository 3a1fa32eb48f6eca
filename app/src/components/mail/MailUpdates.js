import { useState } from 'react';
import { chooseLanguage, useLanguage, useText } from '../../stores/language';
import { useProfile, useSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { MenuRow } from '../kit/MenuRow';
import { MailSheet } from './MailSheet';

/** `open()` shows the `sheet` for e-mail updates. A slow write's toast shows even once that has closed. */
function useMailSwitch(writes) {
  const words = useText().mailUpdates;
  const { email, mail_updates: isOn } = useProfile();
  const { requestCode, turnOn, turnOff } = writes;
  const [turning, setTurning] = useState();

  const onClose = () => setTurning(undefined);
  const finish = (message) => () => {
    onClose();
    showToast(message);
  };
  function open() {
    Object.values(writes).forEach((write) => write.reset());
    setTurning(isOn ? 'off' : 'on');
  }

  const sheets = {
    on: <MailSheet {...{ email, requestCode, turnOn, onClose }} onDone={finish(words.nowOn)} />,
    off: (
      <ConfirmSheet
        {...words.turnOff}
        write={turnOff}
        onConfirm={() => turnOff.send({}, { onSuccess: finish(words.nowOff) })}
        onClose={onClose}
      />
    ),
  };
  return { isOn, open, sheet: sheets[turning] };
}

/** Shown while the account's mail and the app are in different languages. */
function MailLanguageRow() {
  const words = useText().mailUpdates;
  const language = useLanguage();
  const ofMail = useSession(({ languageToSave, profile }) => languageToSave ?? profile?.language);
  if (!ofMail || ofMail === language) return null;
  return (
    <MenuRow
      icon="translate"
      label={words.inThisLanguage}
      detail={words.languageNow}
      onPress={() => chooseLanguage(language)}
    />
  );
}

export function MailUpdatesRow({ writes }) {
  const words = useText().mailUpdates;
  const { isOn, open, sheet } = useMailSwitch(writes);
  return (
    <>
      <MenuRow
        icon={isOn ? 'email-check-outline' : 'email-outline'}
        tone={isOn ? 'success' : 'brand'}
        label={words.title}
        detail={isOn ? words.on : words.off}
        onPress={open}
      />
      <MailLanguageRow />
      {sheet}
    </>
  );
}

/** Offers e-mail updates, while they are off. */
export function MailUpdatesOffer({ writes }) {
  const words = useText().mailUpdates;
  const { isOn, open, sheet } = useMailSwitch(writes);
  return (
    <>
      {!isOn && (
        <MenuRow icon="email-outline" label={words.offer} detail={words.why} onPress={open} />
      )}
      {sheet}
    </>
  );
}
