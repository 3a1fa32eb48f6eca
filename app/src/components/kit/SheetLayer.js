import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

/** Lifts a sheet above the screen and the tab bar. Android's back button closes it. */
export function SheetLayer({ onClose, children }) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View aria-modal exiting={FadeOut.duration(150)} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </Portal>
  );
}

/**
 * An input that lifts its sheet above the keyboard. It keeps its own text, because props reach a
 * portal one render late and would move the cursor.
 */
export function SheetInput({ value, ...props }) {
  const [initial] = useState(value);
  return <BottomSheetTextInput defaultValue={initial} {...props} />;
}
