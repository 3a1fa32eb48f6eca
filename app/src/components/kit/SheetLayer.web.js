// In a browser the sheet library and its animation engine are two fifths of the download, and its
// input calls an API that react-native-web lacks. Modal also traps the focus and closes on Escape.
import { useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SHEET_MS } from '../../config/timing';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

export { Fragment as SheetHost } from 'react';
export { TextInput as SheetInput } from 'react-native';

/** The browser's Back calls `onClose` in place of leaving the screen. */
function useBrowserBack(onClose) {
  useEffect(() => {
    // Absent before Safari 26.2 and Firefox 147, where Back closes the sheet with its screen.
    const { navigation, history } = window;
    // Back can be intercepted only if it would stay on this page.
    if (navigation?.canGoBack === false) history.pushState(history.state, '');
    function intercept(event) {
      if (event.navigationType !== 'traverse' || !event.userInitiated) return;
      event.preventDefault();
      onClose();
    }
    navigation?.addEventListener('navigate', intercept);
    return () => navigation?.removeEventListener('navigate', intercept);
  }, [onClose]);
}

export function SheetLayer({ title, topInset, panelStyle, scrim, onClose, children }) {
  useBrowserBack(onClose);
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {scrim}
      <View style={[layout.column, styles.column, { paddingTop: topInset }]}>
        <ScrollView style={[panelStyle, styles.panel, !useReducedMotion() && styles.rising]}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: { flexGrow: 0, paddingTop: space.l },
  rising: {
    animationKeyframes: { from: { transform: 'translateY(40%)' } },
    animationDuration: `${SHEET_MS}ms`,
    animationTimingFunction: 'ease-out',
  },
});
