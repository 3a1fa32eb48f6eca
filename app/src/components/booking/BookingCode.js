import { StyleSheet, View } from 'react-native';
import { codeGroups } from '@seberang/domain/booking';
import { Text } from '../kit/Text';

/** A booking ID drawn in groups of 2, 4 and 4 for reading aloud. The gaps are not characters. */
export function BookingCode({ code, ...props }) {
  const [first, second, third] = codeGroups(code);
  const gap = <View style={styles.gap} />;
  return (
    <Text {...props}>
      {first}
      {gap}
      {second}
      {gap}
      {third}
    </Text>
  );
}

const styles = StyleSheet.create({ gap: { width: 8, height: 1 } });
