import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { BackHeader } from '../../components/kit/Header';
import { WriteError } from '../../components/kit/Banner';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Text } from '../../components/kit/Text';
import { LanguageButton } from '../../components/account/LanguageButton';

export const TitleRule = () => <View style={styles.rule} />;

/**
 * One card on a white-to-peach page, with the button that sends `write` pinned below. `above` stands
 * over the card.
 */
export const AuthFrame = ({ above, title, intro, write, label, onSubmit, children }) => (
  <Screen
    ground="dawn"
    header={<BackHeader action={<LanguageButton />} />}
    footer={
      <>
        <WriteError error={write.error} />
        <Button label={label} onPress={onSubmit} {...write.button} />
      </>
    }
  >
    <ScrollArea>
      {above}
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="title" heading={1} style={layout.centreText}>
            {title}
          </Text>
          <TitleRule />
          {intro && (
            <Text variant="small" colour={colours.label} style={layout.centreText}>
              {intro}
            </Text>
          )}
        </View>
        {children}
      </Card>
    </ScrollArea>
  </Screen>
);

const styles = StyleSheet.create({
  card: { borderRadius: radius.ticket },
  heading: { gap: space.m },
  rule: {
    alignSelf: 'center',
    width: 56,
    height: 4,
    borderRadius: 2,
    backgroundColor: colours.brand,
  },
});
