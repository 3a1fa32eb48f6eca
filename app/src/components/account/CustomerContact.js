import { View } from 'react-native';
import { formatPhone } from '@seberang/domain/phone';
import { layout } from '../../styles/layout';
import { IconDisc } from '../kit/Icon';
import { Text } from '../kit/Text';
import { PhoneLink } from '../operator/ContactLinks';

/** A customer's name, and their number as a button that calls it. */
export function CustomerContact({ customer }) {
  return (
    <View style={layout.row}>
      <IconDisc tile name="account" size={48} />
      <View style={layout.fill}>
        <Text variant="strong">{customer.full_name}</Text>
        <PhoneLink phone={customer.phone} shown={formatPhone(customer.phone)} />
      </View>
    </View>
  );
}
