import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { keepFocusOnSecondTap } from './doubleTap';
import { useWide } from './measures';

/** The app as a centred column, clear of a notch at the side. One that `widens` fills a wide screen. */
export function Column({ widens, children }) {
  const full = useWide() && widens;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.surround}>
      <View style={[styles.column, !full && layout.column]} onMouseDown={keepFocusOnSecondTap}>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, backgroundColor: colours.border },
  column: { flex: 1, overflow: 'hidden' },
});
