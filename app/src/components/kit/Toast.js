import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOAST_MS } from '../../config/timing';
import { hideToast, useToast } from '../../stores/toast';
import { layout } from '../../styles/layout';
import { colours, radius, shadows, space, TOUCH_TARGET } from '../../styles/theme';
import { Icon } from './Icon';
import { Bar, Text } from './Text';

/** A short word of success, over the header and never in the way of a tap. */
export function Toast() {
  const { toast } = useToast();
  const top = useSafeAreaInsets().top + space.s;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.layer, { top }]}>
      {toast && (
        <View style={[layout.tightRow, styles.toast]}>
          <Icon name="check-circle" colour={colours.onDark} />
          <Bar>
            <Text variant="label" colour={colours.onDark} style={layout.shrink}>
              {toast.message}
            </Text>
          </Bar>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 60, right: 60, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card + 2,
    backgroundColor: colours.success,
    ...shadows.card,
  },
});
