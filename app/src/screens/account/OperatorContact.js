import { View } from 'react-native';
import { useText } from '../../stores/language';
import { Card } from '../../components/kit/Card';
import { Hint, Text } from '../../components/kit/Text';
import { EmailLink, PhoneLink } from '../../components/operator/ContactLinks';

/** How to reach the operator. Nothing when they have given no way. */
export function OperatorContact({ operator }) {
  const text = useText();
  const { name, phone, email } = operator ?? {};
  if (!phone && !email) return null;
  return (
    <Card>
      <View>
        <Text variant="lead" heading={2}>
          {text.contact.title}
        </Text>
        {name && <Hint>{name}</Hint>}
        {phone && <PhoneLink phone={phone} />}
        {email && <EmailLink email={email} />}
      </View>
    </Card>
  );
}
