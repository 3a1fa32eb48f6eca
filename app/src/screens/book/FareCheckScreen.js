import { View } from 'react-native';
import { ExpectedSailing } from '../../components/dropoff/ExpectedSailing';
import { useShipChoice } from '../../hooks/useShipChoice';
import { Button, TextButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader } from '../../components/kit/Header';
import { LastUpdated } from '../../components/kit/LastUpdated';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Text } from '../../components/kit/Text';
import { LanguageButton } from '../../components/account/LanguageButton';
import { ClosedRoute } from './ClosedRoute';
import { isClosed } from '@seberang/domain/tariff';
import { RouteCards } from './RouteCards';
import { RoutePorts } from './RoutePorts';
import { RunningFare } from './RunningFare';
import { ClassAdvice } from '../../components/vehicle/ClassAdvice';
import { MakeAndModel } from '../../components/vehicle/MakeAndModel';
import { SizeField } from '../../components/vehicle/SizeField';
import { VehicleTypeField } from './VehicleTypeField';
import { useFareCheck } from './useFareCheck';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

/** A visitor's fare: first the route, and then the vehicle as a booking would ask for it. */
export function FareCheckScreen({ navigation }) {
  const text = useText();
  const words = text.fareCheck;
  const { tariff, form, price, checked, book } = useFareCheck(navigation);
  const { values: fields, change } = form;
  const [nextShip] = useShipChoice(fields.route_id).ships;
  const changeRoute = () => change({ route_id: null });

  return (
    <Screen
      ground="backdrop"
      header={<BackHeader dark title={words.title} action={<LanguageButton dark />} />}
      footer={
        price && (
          <>
            <RunningFare tariff={tariff.data} fields={fields} checked={checked} />
            <Button label={words.book} onPress={book} />
          </>
        )
      }
    >
      <ScrollArea>
        {!tariff.data && <Placeholder resource={tariff} cards={3} />}
        {tariff.data && !fields.route_id && (
          <>
            <Text variant="section" heading={2} colour={colours.onDark}>
              {words.whereTo}
            </Text>
            <RouteCards tariff={tariff.data} onChoose={(route_id) => change({ route_id })} />
          </>
        )}
        {tariff.data && fields.route_id && (
          <>
            <ClosedRoute tariff={tariff.data} fields={fields} onChange={changeRoute} />
            <Card>
              <View style={layout.row}>
                <RoutePorts routeId={fields.route_id} />
                <TextButton
                  icon="pencil"
                  spoken={text.review.editRoute}
                  onPress={changeRoute}
                  style={layout.centre}
                />
              </View>
              {!isClosed(tariff.data, fields) && <ExpectedSailing sailing={nextShip?.sailing} />}
            </Card>
            <Card>
              <VehicleTypeField form={form} />
              <MakeAndModel key={fields.vehicle_type} form={form} tariff={tariff.data} />
              <ClassAdvice tariff={tariff.data} fields={fields} onChange={change} />
              <SizeField form={form} tariff={tariff.data} />
            </Card>
          </>
        )}
        <LastUpdated resource={tariff} />
      </ScrollArea>
    </Screen>
  );
}
