import { Linking } from 'react-native';
import { useText } from '../../stores/language';
import { TextButton } from '../kit/Button';

// A tablet may have nothing that dials or mails. The number or address is on screen all the same.
const open = (url) => Linking.openURL(url).catch(() => {});

export function PhoneLink({ phone }) {
  const text = useText();
  return (
    <TextButton
      icon="phone"
      label={phone}
      spoken={text.contact.call(phone)}
      onPress={() => open(`tel:${phone.replace(/[^+\d]/g, '')}`)}
    />
  );
}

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
