import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { checkPlate } from '@seberang/domain/plate';
import { useText } from '../../stores/language';
import { TextButton } from '../kit/Button';
import { TextField } from '../kit/TextField';

/** Offers the booking, among the `active` ones, that has this plate already. */
export function PlateField({ form, active }) {
  const text = useText();
  const navigation = useNavigation();
  const field = form.field('plate');
  const plate = checkPlate(field.value).value;
  const shipping = active?.find((booking) => booking.plate === plate);

  return (
    <View>
      <TextField
        {...field}
        icon="card-text-outline"
        label={text.vehicleStep.plate}
        placeholder={text.vehicleStep.plateExample}
        error={shipping ? text.messages.duplicatePlate : field.error}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onNext={() => form.focus('make')}
        // Not per keystroke: Android's predictions double letters when the text changes under them.
        onBlur={() => {
          if (plate && plate !== field.value) field.onChangeText(plate);
          field.onBlur();
        }}
      />
      {shipping && (
        <TextButton
          icon="arrow-right-circle"
          label={text.vehicleStep.viewBooking(shipping.booking_code)}
          onPress={() => navigation.navigate('BookingDetail', { id: shipping.id })}
        />
      )}
    </View>
  );
}
