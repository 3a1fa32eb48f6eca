import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocus } from '../../hooks/useScreenFocus';
import { layout } from '../../styles/layout';
import { colours, radius, shadows, space } from '../../styles/theme';
import { Gradient } from './Gradient';
import { useGutter } from './measures';
import { OfflineBanner } from './OfflineBanner';
import { CappedText } from './Text';
import { Toast } from './Toast';

/**
 * The frame of every screen: a header, the offline banner, the content, and a footer that stays
 * above the keyboard. `ground` names a gradient; `inTabs` leaves the home bar to the tab bar.
 * On a wide screen it keeps to a column, unless it is `wide`.
 */
export function Screen({
  ground,
  darkHeader,
  inTabs,
  wide,
  header,
  footer,
  offlineText,
  children,
}) {
  const focused = useIsFocused();
  const ref = useScreenFocus(focused);
  const { key } = useRoute();
  const opened = useNavigationState(({ routes }) => routes.some((route) => route.key === key));
  const behind = opened && !focused;
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const bottom = inTabs ? 0 : insets.bottom;

  return (
    // In a browser, a tab that is not in front stays in the page, where Tab would reach it.
    <View ref={ref} role="main" inert={!focused} style={[styles.page, behind && styles.behind]}>
      {ground && <Gradient name={ground} style={StyleSheet.absoluteFill} />}
      {focused && <StatusBar style={darkHeader || ground === 'backdrop' ? 'light' : 'dark'} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[layout.fill, !wide && layout.column]}
      >
        <CappedText>
          {header}
          <OfflineBanner message={offlineText} />
        </CappedText>
        <View style={[layout.fill, !footer && { paddingBottom: bottom }]}>
          {children}
          <CappedText>{focused && <Toast />}</CappedText>
        </View>
        {footer && (
          <View style={[styles.footer, gutter, { paddingBottom: bottom + space.m }]}>
            <CappedText>{footer}</CappedText>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  // A screen that has been left costs a browser no style or layout work.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
  footer: {
    gap: space.s,
    paddingTop: space.m,
    borderTopLeftRadius: radius.ticket,
    borderTopRightRadius: radius.ticket,
    backgroundColor: colours.card,
    ...shadows.bar,
  },
});
