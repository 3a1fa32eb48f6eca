import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCarriedFare, useTariff } from '../../api/tariff';
import { CheckedFare } from '../../components/draft/CheckedFare';
import { TitleRule } from './AuthFrame';
import { DeletedBanner } from './DeletedBanner';
import { Harbour } from './Harbour';
import { LanguageSwitch } from './LanguageSwitch';
import { Button } from '../../components/kit/Button';
import { IconDisc } from '../../components/kit/Icon';
import { useTextColumn } from '../../components/kit/measures';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Text } from '../../components/kit/Text';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

export function WelcomeScreen({ navigation }) {
  const text = useText();
  const { height } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top + space.l;
  const half = useTextColumn(150);
  useTariff(); // Loaded ahead, so that Check a fare opens at once.
  const { checked, tariff } = useCarriedFare();
  return (
    <Screen
      ground="dawn"
      footer={
        <>
          <Button
            icon="tag-search"
            label={text.fareCheck.title}
            onPress={() => navigation.navigate('FareCheck')}
          />
          <View style={layout.wrap}>
            <View style={half}>
              <Button
                look="secondary"
                label={text.auth.signUp}
                onPress={() => navigation.navigate('SignUp')}
              />
            </View>
            <View style={half}>
              <Button
                look="secondary"
                label={text.auth.signIn}
                onPress={() => navigation.navigate('SignIn')}
              />
            </View>
          </View>
        </>
      }
      header={
        <View style={[layout.row, layout.centre, { paddingTop }]}>
          <IconDisc tile name="ferry" size={36} colour={colours.onDark} ground={colours.brand} />
          <Text variant="total" heading={1}>
            {text.brand}
          </Text>
        </View>
      }
    >
      <ScrollArea>
        <LanguageSwitch />
        <DeletedBanner />
        <CheckedFare checked={checked} tariff={tariff} />
        <View style={styles.pitch}>
          {height >= (checked ? 840 : 640) && (
            <Harbour height={Math.min(280, height * (checked ? 0.15 : 0.3))} />
          )}
          <Text variant="title" heading={2} style={layout.centreText}>
            {text.welcome.title}
          </Text>
          <TitleRule />
          <Text colour={colours.label} style={layout.centreText}>
            {text.welcome.body}
          </Text>
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.m },
});
