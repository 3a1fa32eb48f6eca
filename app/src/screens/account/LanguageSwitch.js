import { LANGUAGE_NAMES } from '@seberang/domain/language';
import { View } from 'react-native';
import { chooseLanguage, useLanguage, useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Segmented } from '../../components/kit/Segmented';
import { Text } from '../../components/kit/Text';

/** Each language under its own name, so that it can be found by someone who reads no other. */
export function LanguageSwitch() {
  const text = useText();
  return (
    <Segmented
      label={text.language.label}
      options={LANGUAGE_NAMES}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}

export function LanguageCard() {
  const text = useText();
  return (
    <Card>
      <View style={layout.row}>
        <IconDisc name="translate" />
        <Text variant="lead" heading={2} style={layout.fill}>
          {text.language.label}
        </Text>
      </View>
      <LanguageSwitch />
    </Card>
  );
}
