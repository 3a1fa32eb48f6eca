import { StyleSheet, View } from 'react-native';
import { STAGES } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { statusLooks } from '../../styles/symbols';
import { colours, space } from '../../styles/theme';
import { IconDisc } from '../../components/kit/Icon';
import { CappedText, Text } from '../../components/kit/Text';

const Link = ({ hidden, passed }) => (
  <View style={[styles.link, !hidden && (passed ? styles.passed : styles.ahead)]} />
);

/** The five stages by name, with those still to come in grey. Nothing for a cancelled booking. */
export function ProgressStrip({ status }) {
  const { stages, progress } = useText().detail;
  const reached = STAGES.indexOf(status);
  if (reached < 0) return null;
  return (
    <View
      testID="progress"
      role="img"
      accessible
      aria-label={progress(reached + 1, STAGES.length, stages[status])}
      style={styles.strip}
    >
      <CappedText>
        {STAGES.map((stage, index) => (
          <View key={stage} style={styles.stage}>
            <View style={styles.track}>
              <Link hidden={index === 0} passed={index <= reached} />
              <IconDisc
                name={statusLooks[stage].icon}
                size={index === reached ? 38 : 28}
                colour={index <= reached ? colours.onDark : colours.secondary}
                ground={index <= reached ? colours.brand : colours.track}
                style={index === reached && styles.current}
              />
              <Link hidden={index === STAGES.length - 1} passed={index < reached} />
            </View>
            <Text variant="caption" colour={index === reached ? colours.accent : colours.secondary}>
              {stages[stage]}
            </Text>
          </View>
        ))}
      </CappedText>
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the card's padding, which five names need on the narrowest phones.
  strip: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -space.m },
  stage: { flexGrow: 1, minWidth: 55, alignItems: 'center', gap: 2 },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', height: 38 },
  current: { borderWidth: 3, borderColor: colours.tintDeep },
  link: { flex: 1, height: 3 },
  passed: { backgroundColor: colours.brand },
  ahead: { backgroundColor: colours.border },
});
