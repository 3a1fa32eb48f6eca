import { StyleSheet, View } from 'react-native';
import { useActiveBookings } from '../../api/bookings';
import { useOperator } from '../../api/operator';
import { useTariff } from '../../api/tariff';
import { BookingList } from './BookingList';
import { Button } from '../../components/kit/Button';
import { BrandHeader, onDark } from '../../components/kit/Header';
import { RefreshButton } from '../../components/kit/Refresh';
import { Screen } from '../../components/kit/Screen';
import { Text } from '../../components/kit/Text';
import { DraftCard, DraftSheet } from './DraftCard';
import { useNewShipment } from './useNewShipment';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

export function HomeScreen() {
  const text = useText();
  const profile = useProfile();
  const active = useActiveBookings();
  useOperator(); // Loaded ahead, so that any booking has its port and papers offline.
  const shipment = useNewShipment();
  useTariff(); // Loaded ahead, so that a draft can be started at once, and offline.

  return (
    <Screen
      inTabs
      darkHeader
      header={
        <BrandHeader title={text.brand} action={<RefreshButton resource={active} {...onDark} />}>
          <Text colour={colours.onDark} numberOfLines={1} style={styles.greeting}>
            {text.home.greeting(profile.full_name)}
          </Text>
          <Button
            look="light"
            icon="plus-circle"
            label={text.home.newShipment}
            onPress={() => shipment.start()}
          />
        </BrandHeader>
      }
    >
      <BookingList
        resource={active}
        empty={{ icon: 'ferry', title: text.home.empty, body: text.home.emptyBody }}
        header={
          <View style={[layout.stack, styles.top]}>
            <DraftCard active={active.data} onResume={shipment.resume} />
            <Text variant="section" heading={2}>
              {text.home.active}
            </Text>
          </View>
        }
      />
      {shipment.question && <DraftSheet {...shipment.question} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { marginBottom: space.m },
  top: { paddingTop: space.m },
});
