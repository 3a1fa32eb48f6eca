import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../styles/theme';
import { Gradient } from '../kit/Gradient';

/** An orange band over a white body, with an optional tinted `stub` under it. */
export const Ticket = ({ band, stub, children }) => (
  <View style={styles.ticket}>
    <Gradient name="action" style={styles.band}>
      {band}
    </Gradient>
    <View style={[styles.body, stub && styles.overStub]}>{children}</View>
    {stub && <View style={styles.stub}>{stub}</View>}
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
  overStub: { paddingTop: space.m, paddingBottom: space.m },
  stub: {
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderBottomLeftRadius: radius.ticket - 1,
    borderBottomRightRadius: radius.ticket - 1,
    backgroundColor: colours.tint,
  },
});
