import { catalogueOf, LANGUAGE_NAMES } from '@seberang/domain/language';
import { StyleSheet } from 'react-native';
import { chooseLanguage, useLanguage } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { layout } from '../../styles/layout';
import { colours, radius } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

/** A visitor's switch to the next language, for a header. `dark` is for navy. */
export function LanguageButton({ dark }) {
  const languages = Object.keys(LANGUAGE_NAMES);
  const next = languages[(languages.indexOf(useLanguage()) + 1) % languages.length];
  const { name, mark } = catalogueOf(next).language;
  if (useProfile()) return null;
  return (
    <Touchable
      aria-label={`${name} (${mark})`}
      onPress={() => chooseLanguage(next)}
      style={[layout.centre, styles.round, groundOf(dark ? colours.veil : colours.track)]}
    >
      <Text variant="label" colour={dark ? colours.onDark : colours.label}>
        {mark}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill } });
