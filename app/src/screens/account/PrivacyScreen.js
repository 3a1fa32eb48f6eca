import { catalogueOf, LANGUAGE_NAMES } from '@seberang/domain/language';
import { useState } from 'react';
import { View } from 'react-native';
import { useOperator } from '../../api/operator';
import { Card } from '../../components/kit/Card';
import { BackHeader } from '../../components/kit/Header';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Segmented } from '../../components/kit/Segmented';
import { Text } from '../../components/kit/Text';
import { OperatorContact } from './OperatorContact';
import { chooseLanguage, useLanguage, useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

/** Malaysia's Personal Data Protection Act asks for the notice in both Malay and English. */
export function PrivacyScreen() {
  const text = useText();
  const inUse = useLanguage();
  const [language = inUse, setLanguage] = useState();
  // For a visitor this is the app's own switch. An account's language is chosen in Profile.
  const signedIn = useProfile();
  const operator = useOperator().data;
  const notice = catalogueOf(language).privacy;
  return (
    <Screen header={<BackHeader title={text.privacy.title} />}>
      <ScrollArea>
        <Segmented
          label={text.language.label}
          options={LANGUAGE_NAMES}
          value={language}
          onChange={signedIn ? setLanguage : chooseLanguage}
        />
        <Card lang={language}>
          {operator?.name && (
            <Text variant="strong" accessibilityLanguage={language}>
              {notice.operator(operator.name)}
            </Text>
          )}
          {notice.sections.map(([title, body]) => (
            <View key={title} accessibilityLanguage={language} style={layout.tightStack}>
              <Text variant="lead" heading={2}>
                {title}
              </Text>
              <Text colour={colours.label}>{body}</Text>
            </View>
          ))}
        </Card>
        <OperatorContact operator={operator} />
      </ScrollArea>
    </Screen>
  );
}
