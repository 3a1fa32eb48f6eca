import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../components/kit/Card';
import { BackHeader } from '../components/kit/Header';
import { Screen } from '../components/kit/Screen';
import { ScrollArea } from '../components/kit/ScrollArea';
import { Segmented } from '../components/kit/Segmented';
import { Text } from '../components/kit/Text';
import { text } from '../config/text';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';

export function PrivacyScreen() {
  const [language, setLanguage] = useState('en');
  const { privacy } = text;
  return (
    <Screen header={<BackHeader title={privacy.title} />}>
      <ScrollArea>
        <Segmented
          label={privacy.language}
          options={privacy.languages}
          value={language}
          onChange={setLanguage}
        />
        <Card lang={language}>
          {privacy[language].map(([title, body]) => (
            <View key={title} accessibilityLanguage={language} style={layout.tightStack}>
              <Text variant="lead" heading={2}>
                {title}
              </Text>
              <Text colour={colours.label}>{body}</Text>
            </View>
          ))}
        </Card>
      </ScrollArea>
    </Screen>
  );
}
