import { View } from 'react-native';
import { Text } from '../kit/Text';

/** A booking ID drawn in groups of 2, 4 and 4 for reading aloud. The gaps are not characters. */
export function BookingCode({ code, ...props }) {
  const gap = <View style={{ width: 8, height: 1 }} />;
  return (
    <Text {...props}>
      {code.slice(0, 2)}
      {gap}
      {code.slice(2, 6)}
      {gap}
      {code.slice(6)}
    </Text>
  );
}
