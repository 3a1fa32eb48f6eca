// In a browser the sheet library and its animation engine are two fifths of the download, and its
// input calls an API that react-native-web lacks. Modal also traps the focus and closes on Escape.
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SHEET_MS } from '../../config/timing';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { COLUMN_WIDTH, space } from '../../styles/theme';

export { Fragment as SheetHost } from 'react';
export { TextInput as SheetInput } from 'react-native';

export const SheetLayer = ({ title, topInset, panelStyle, scrim, onClose, children }) => (
  <Modal transparent aria-label={title} onRequestClose={onClose}>
    {scrim}
    <View style={[styles.column, { paddingTop: topInset }]}>
      <ScrollView style={[panelStyle, styles.panel, !useReducedMotion() && styles.rising]}>
        {children}
      </ScrollView>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    pointerEvents: 'box-none',
  },
  panel: { flexGrow: 0, paddingTop: space.l },
  rising: {
    animationKeyframes: { from: { transform: 'translateY(40%)' } },
    animationDuration: `${SHEET_MS}ms`,
    animationTimingFunction: 'ease-out',
  },
});
