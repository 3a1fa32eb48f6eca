import { Linking } from 'react-native';
import { useText } from '../../stores/language';
import { TextButton } from '../kit/Button';

// A tablet may have nothing that dials or mails. The number or address is on screen all the same.
const open = (url) => Linking.openURL(url).catch(() => {});

/** Calls `phone`. `shown` is how it is written on screen. */
export function PhoneLink({ phone, shown = phone }) {
  const text = useText();
  return (
    <TextButton
      icon="phone"
      label={shown}
      spoken={text.contact.call(shown)}
      onPress={() => open(`tel:${phone.replace(/[^+\d]/g, '')}`)}
    />
  );
}

/** Starts a mail to `email`. */
export function EmailLink({ email }) {
  const text = useText();
  return (
    <TextButton
      icon="email-outline"
      label={email}
      spoken={text.contact.write(email)}
      onPress={() => open(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
    />
  );
}
