import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from './Button';
import { singleTap } from './doubleTap';
import { useGutter } from './measures';
import { SheetLayer } from './SheetLayer';
import { CappedText, Hint, Text } from './Text';

// A browser's sheet starts on the first thing that can take the focus, as one with -1 still can.
const NO_FOCUS = Platform.OS === 'web' ? null : -1;

/**
 * A bottom sheet with a `title`, open while it is rendered. It is as tall as its content, and scrolls
 * if need be. It calls `onClose` when its screen is left, or when it is dismissed and not `busy`.
 */
export function Sheet({ title, subtitle, busy, onClose, children }) {
  const text = useText();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const focused = useIsFocused();
  const dismiss = () => busy || onClose();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => void (focused || onClose()), [focused, onClose]);
  if (!focused) return null;

  return (
    <SheetLayer
      title={title}
      topInset={insets.top + space.s}
      panelStyle={styles.panel}
      scrim={
        <Pressable
          aria-hidden
          tabIndex={NO_FOCUS}
          onPress={singleTap(dismiss)}
          style={styles.scrim}
        />
      }
      locked={busy}
      onClose={dismiss}
    >
      <View style={[styles.content, gutter, { paddingBottom: insets.bottom + space.l }]}>
        <View style={[layout.row, styles.heading]}>
          <View style={layout.fill}>
            <Text variant="section" heading={2}>
              {title}
            </Text>
            <CappedText>{subtitle && <Hint>{subtitle}</Hint>}</CappedText>
          </View>
          {!busy && (
            <IconButton icon="close" label={text.close} ground={colours.track} onPress={onClose} />
          )}
        </View>
        {children}
      </View>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  panel: {
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.ticket,
    borderTopRightRadius: radius.ticket,
  },
  heading: { minHeight: TOUCH_TARGET },
  content: { gap: space.m },
});
