import { View } from 'react-native';
import { useText } from '../../stores/language';
import { Card } from '../../components/kit/Card';
import { Hint, Text } from '../../components/kit/Text';
import { EmailLink, PhoneLink } from '../../components/operator/ContactLinks';

export const OperatorLinks = ({ operator }) => (
  <>
    {operator?.phone && <PhoneLink phone={operator.phone} />}
    {operator?.email && <EmailLink email={operator.email} />}
  </>
);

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
        <OperatorLinks operator={operator} />
      </View>
    </Card>
  );
}
