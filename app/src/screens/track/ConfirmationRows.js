import { useRef } from 'react';
import { confirmationPage } from './confirmation';
import { printPage, sharePage } from '../../documents/output';
import { useLanguage, useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { MenuRow } from '../../components/kit/MenuRow';

/** Prints or shares the confirmation. It is made on the device, so this works offline. */
export function ConfirmationRows({ booking, arrival, operator }) {
  const words = useText().confirmation;
  const language = useLanguage();
  const customer = useProfile();
  const busy = useRef(false);

  async function send(output) {
    if (busy.current) return;
    busy.current = true;
    const page = confirmationPage({ booking, arrival, customer, operator, language });
    await output(page, `${booking.booking_code}.pdf`).catch(() =>
      showToast(words.failed, 'danger'),
    );
    busy.current = false;
  }

  return (
    <>
      <MenuRow
        icon="printer-outline"
        label={sharePage ? words.print : words.printOrSave}
        detail={words.detail}
        onPress={() => send(printPage)}
      />
      {sharePage && (
        <MenuRow icon="share-variant-outline" label={words.share} onPress={() => send(sharePage)} />
      )}
    </>
  );
}
