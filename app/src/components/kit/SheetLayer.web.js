import { Modal, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH } from '../../styles/theme';

/** In a browser, Modal traps the focus, closes on Escape and gives the focus back. */
export const SheetLayer = ({ title, onClose, children }) => (
  <Modal transparent aria-label={title} onRequestClose={onClose}>
    <View style={styles.column}>{children}</View>
  </Modal>
);

// The sheet library's own input calls an API that react-native-web lacks.
export { TextInput as SheetInput } from 'react-native';

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
