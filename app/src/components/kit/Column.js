import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colours, COLUMN_WIDTH } from '../../styles/theme';

/** On a wide screen the app is a centred column, clear of a notch at the side. */
export const Column = ({ children }) => (
  <SafeAreaView edges={['left', 'right']} style={styles.surround}>
    <View style={styles.column}>{children}</View>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: colours.border },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
