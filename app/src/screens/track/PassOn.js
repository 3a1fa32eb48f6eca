// Rows that hand a booking to someone else. All is made on the device, so they work offline.
import * as Clipboard from 'expo-clipboard';
import { useRef } from 'react';
import { Share } from 'react-native';
import { MenuRow } from '../../components/kit/MenuRow';
import { printPage, sharePage } from '../../documents/output';
import { useLanguage, useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { confirmationPage } from './confirmation';
import { visitMessage } from './visitMessage';

/** Shares plain text for whoever goes to the port. A browser that cannot share copies it. */
export function ShareRow(details) {
  const words = useText().detail.share;
  const language = useLanguage();

  function share() {
    const message = visitMessage({ ...details, language });
    Share.share({ message }).catch(async ({ name }) => {
      if (name === 'AbortError') return;
      if (await Clipboard.setStringAsync(message)) showToast(words.copied);
      else showToast(words.failed, 'danger');
    });
  }

  return (
    <MenuRow icon="share-variant-outline" label={words.action} detail={words.why} onPress={share} />
  );
}

/** Prints the confirmation, or shares it as a PDF. */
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
        onPress={() => send(printPage)}
      />
      {sharePage && (
        <MenuRow icon="file-pdf-box" label={words.share} onPress={() => send(sharePage)} />
      )}
    </>
  );
}
