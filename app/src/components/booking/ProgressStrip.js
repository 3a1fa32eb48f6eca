import { StyleSheet, View } from 'react-native';
import { STAGES } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { statusLooks } from '../../styles/symbols';
import { colours, space } from '../../styles/theme';
import { IconDisc } from '../kit/Icon';

/** How far along the five stages a shipment is, with those still to come in grey. */
export function ProgressStrip({ status }) {
  const text = useText();
  const reached = STAGES.indexOf(status);
  return (
    <View
      role="img"
      accessible
      aria-label={text.detail.progress(reached + 1, STAGES.length)}
      style={styles.strip}
    >
      {STAGES.map((stage, index) => (
        <View key={stage} style={[styles.stage, index > 0 && styles.stretch]}>
          {index > 0 && <View style={[styles.link, index <= reached && styles.passed]} />}
          <IconDisc
            name={statusLooks[stage].icon}
            size={index === reached ? 40 : 32}
            colour={index <= reached ? colours.onDark : colours.secondary}
            ground={index <= reached ? colours.brand : colours.track}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  stage: { flexDirection: 'row', alignItems: 'center' },
  stretch: { flexGrow: 1 },
  link: {
    flex: 1,
    height: 3,
    marginHorizontal: space.xs,
    borderRadius: 2,
    backgroundColor: colours.border,
  },
  passed: { backgroundColor: colours.brand },
});
