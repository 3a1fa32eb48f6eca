import { StyleSheet, View } from 'react-native';
import { NOTE_LIMIT } from '@seberang/domain/booking';
import { fareOf } from '@seberang/domain/tariff';
import { CLASSES_BY_TYPE } from '@seberang/domain/vehicles';
import { useBooking } from '../../api/bookings';
import { useTariff } from '../../api/tariff';
import { BookingFrame } from '../../components/booking/BookingFrame';
import { ChangedFare } from './ChangedFare';
import { CollectorFields } from './CollectorFields';
import { MeanwhileBanner } from './MeanwhileBanner';
import { RepriceSheet } from '../../components/booking/RepriceSheet';
import { DropoffCard } from '../../components/dropoff/DropoffCard';
import { Banner, WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Placeholder } from '../../components/kit/EmptyState';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { Hint, Text } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { VehicleFields } from '../../components/vehicle/VehicleFields';
import { useChangeForm } from './useChangeForm';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

/** Each part of the form, by a field that it holds. */
const PARTS = { date: 'dropoff_date', vehicle: 'plate', collector: 'collector_name' };

function ChangeForm({ resource, part }) {
  const text = useText();
  const words = text.change;
  const booking = resource.data;
  const tariff = useTariff((latest) =>
    CLASSES_BY_TYPE[booking.vehicle_type].some((one) => !fareOf(latest, booking.route_id, one)),
  );
  const change = useChangeForm(booking, tariff.data);
  const { form, fields, write, meanwhile, offer, guard } = change;
  const shows = (name) => fields.includes(PARTS[name]) && (!PARTS[part] || part === name);
  const anything = Object.keys(PARTS).some(shows);
  const ready = !write.button.disabled && change.unsaved && !meanwhile;

  const footer = anything && (
    <>
      {!meanwhile && !offer && <WriteError error={write.error} />}
      {shows('vehicle') && (
        <ChangedFare quoted={booking.quoted_price_myr} newPrice={change.newPrice} />
      )}
      <Button
        label={words.save}
        busy={write.button.busy}
        disabled={!ready}
        onPress={change.submit}
      />
    </>
  );

  return (
    <BookingFrame title={words.title} resource={resource} footer={footer}>
      {() => (
        <>
          <View style={styles.intro}>
            <Text variant="strong" colour={colours.onDark}>
              {`${booking.plate} · ${booking.booking_code}`}
            </Text>
            <Hint colour={colours.onDark}>{text.route(booking.route_id)}</Hint>
            {shows('vehicle') && <Hint colour={colours.onDarkMuted}>{words.intro}</Hint>}
          </View>
          {meanwhile && <MeanwhileBanner changes={meanwhile} onAcknowledge={change.acknowledge} />}
          {!anything && <Banner tone="neutral" message={words.nothing(booking.status)} />}
          <View style={[layout.stack, change.locked && styles.locked]}>
            {shows('date') && (
              <ScrollTarget ref={form.anchor('dropoff_date')}>
                <DropoffCard
                  choice={change.choice}
                  error={form.errorOf('dropoff_date')}
                  onChange={(dropoff_date) => form.change({ dropoff_date })}
                />
              </ScrollTarget>
            )}
            {shows('vehicle') && !tariff.data && <Placeholder resource={tariff} cards={1} />}
            {shows('vehicle') && tariff.data && (
              <Card>
                <VehicleFields form={form} tariff={change.tariff} typeFixed />
                {fields.includes('note') && (
                  <TextField
                    {...form.field('note')}
                    multiline
                    label={text.labels.optionalNote}
                    limit={NOTE_LIMIT}
                  />
                )}
                <Hint>{words.fixed}</Hint>
              </Card>
            )}
            {shows('collector') && (
              <CollectorFields form={form} onDone={ready ? change.submit : undefined} />
            )}
          </View>
          {offer && (
            <RepriceSheet
              booking={booking}
              sizeClass={form.values.size_class}
              price={offer}
              write={write}
              onConfirm={change.acceptOffer}
              onClose={change.declineOffer}
            />
          )}
          {guard.asking && (
            <ConfirmSheet {...words.leave} onConfirm={guard.leave} onClose={guard.stay} />
          )}
        </>
      )}
    </BookingFrame>
  );
}

/** Offers a customer or a clerk all that they may change, or only the `part` that was asked for. */
export function ChangeBookingScreen({ route }) {
  const text = useText();
  const { id, part } = route.params;
  const resource = useBooking(id);
  if (resource.data) return <ChangeForm resource={resource} part={part} />;
  return <BookingFrame title={text.change.title} resource={resource} />;
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
  locked: { pointerEvents: 'none' },
});
