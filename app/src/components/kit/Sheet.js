import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { text } from '../../config/text';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { IconButton } from './Button';
import { useGutter } from './measures';
import { SheetLayer } from './SheetLayer';
import { Bar, Hint, Text } from './Text';

// The library's own handle and background announce themselves as sliders.
const Handle = () => <View style={styles.handle} />;
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

/** A bottom sheet, open while it is rendered. It is as tall as its content, and scrolls if need be. */
export function Sheet({ title, subtitle, onClose, children }) {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetLayer title={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        animationConfigs={OPENING}
        topInset={insets.top + space.s}
        handleComponent={Handle}
        backgroundComponent={Ground}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, gutter, { paddingBottom: insets.bottom + space.l }]}>
            <View style={layout.row}>
              <View style={layout.fill}>
                <Bar>
                  <Text variant="section" heading={2}>
                    {title}
                  </Text>
                  {subtitle && <Hint>{subtitle}</Hint>}
                </Bar>
              </View>
              <IconButton
                icon="close"
                label={text.close}
                ground={colours.track}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetLayer>
  );
}

const OPENING = { duration: 220 };

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  ground: {
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.ticket,
    borderTopRightRadius: radius.ticket,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.s,
    borderRadius: 2,
    backgroundColor: colours.muted,
  },
  content: { gap: space.m },
});
