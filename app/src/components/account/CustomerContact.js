import { Linking, View } from 'react-native';
import { formatPhone } from '@seberang/domain/phone';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { TextButton } from '../kit/Button';
import { IconDisc } from '../kit/Icon';
import { Text } from '../kit/Text';

/** A customer's name, and their number as a button that calls it. */
export function CustomerContact({ customer }) {
  const text = useText();
  const phone = formatPhone(customer.phone);
  return (
    <View style={layout.row}>
      <IconDisc tile name="account" size={48} />
      <View style={layout.fill}>
        <Text variant="strong">{customer.full_name}</Text>
        <TextButton
          icon="phone"
          label={phone}
          spoken={text.update.call(phone)}
          onPress={() => Linking.openURL(`tel:${customer.phone}`)}
        />
      </View>
    </View>
  );
}
