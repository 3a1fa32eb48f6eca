import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { IconButton } from './Button';
import { useGutter } from './measures';
import { SheetLayer } from './SheetLayer';
import { CappedText, Hint, Text } from './Text';

/** A bottom sheet, open while it is rendered. It is as tall as its content, and scrolls if need be. */
export function Sheet({ title, subtitle, onClose, children }) {
  const text = useText();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetLayer
      title={title}
      topInset={insets.top + space.s}
      panelStyle={styles.panel}
      scrim={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />}
      onClose={onClose}
    >
      <View style={[styles.content, gutter, { paddingBottom: insets.bottom + space.l }]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <CappedText>
              <Text variant="section" heading={2}>
                {title}
              </Text>
              {subtitle && <Hint>{subtitle}</Hint>}
            </CappedText>
          </View>
          <IconButton icon="close" label={text.close} ground={colours.track} onPress={onClose} />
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
  content: { gap: space.m },
});
