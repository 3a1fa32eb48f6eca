import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TOAST_MS } from '../../config/timing';
import { hideToast, useToast } from '../../stores/toast';
import { layout } from '../../styles/layout';
import { colours, radius, space, TOUCH_TARGET } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { Icon } from './Icon';
import { useNarrow } from './measures';
import { Text } from './Text';

const ICONS = { success: 'check-circle', danger: 'alert-circle' };

/**
 * The word of success or failure from `showToast`. The screen in front makes room for it above its
 * footer, so it lies over nothing. A success goes with that screen; a failure follows the user.
 */
export function Toast() {
  const { toast } = useToast();
  const margins = { marginHorizontal: useNarrow() ? space.m : space.gutter };

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => {
      clearTimeout(timer);
      if (toast.tone === 'success' && useToast.getState().toast === toast) hideToast();
    };
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      role="alert"
      testID="toast"
      style={[layout.tightRow, styles.toast, margins, groundOf(colours[toast.tone])]}
    >
      <Icon name={ICONS[toast.tone]} colour={colours.onDark} />
      <Text variant="label" colour={colours.onDark} style={layout.shrink}>
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,

    marginVertical: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.button,
  },
});
