import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOAST_MS } from '../../config/timing';
import { hideToast, useToast } from '../../stores/toast';
import { layout } from '../../styles/layout';
import { colours, radius, shadows, space, TOUCH_TARGET } from '../../styles/theme';
import { Icon } from './Icon';
import { CappedText, Text } from './Text';

const ABOVE_BARS = 88;
const ICONS = { success: 'check-circle', danger: 'alert-circle' };

/** A short word of success or failure, never in the way of a tap. */
export function Toast() {
  const { toast } = useToast();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BARS;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.layer, { bottom }]}>
      {toast && (
        <View style={[layout.tightRow, styles.toast, { backgroundColor: colours[toast.tone] }]}>
          <Icon name={ICONS[toast.tone]} colour={colours.onDark} />
          <CappedText>
            <Text variant="label" colour={colours.onDark} style={layout.shrink}>
              {toast.message}
            </Text>
          </CappedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card + 2,
    ...shadows.card,
  },
});
