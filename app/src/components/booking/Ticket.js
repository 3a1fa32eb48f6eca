import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../styles/theme';
import { Gradient } from '../kit/Gradient';

/** An orange band over a white body. */
export const Ticket = ({ band, children }) => (
  <View style={styles.ticket}>
    <Gradient name="action" style={styles.band}>
      {band}
    </Gradient>
    <View style={styles.body}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  ticket: { borderRadius: radius.ticket, backgroundColor: colours.card },
  band: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderTopLeftRadius: radius.ticket - 1,
    borderTopRightRadius: radius.ticket - 1,
  },
  body: { gap: space.m, padding: space.gutter, paddingTop: space.l },
});
