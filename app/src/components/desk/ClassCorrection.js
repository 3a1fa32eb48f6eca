import { mayChange } from '@seberang/domain/amendment';
import { recogniseVehicle } from '@seberang/domain/vehicle-search';
import { useState } from 'react';
import { useClassCorrection } from '../../hooks/useClassCorrection';
import { useText } from '../../stores/language';
import { RepriceSheet } from '../change/RepriceSheet';
import { Banner } from '../kit/Banner';
import { Placeholder } from '../kit/EmptyState';
import { Sheet } from '../kit/Sheet';

/** The class that the vehicle usually ships in, when it is booked in another and that can be mended. */
export function usualClassOf(booking) {
  if (!mayChange('staff', booking.status, 'size_class')) return undefined;
  const vehicle = recogniseVehicle(booking);
  if (!vehicle) return undefined;
  // A name sold in several bodies is right in the class of any of them.
  const classes = vehicle.size_class
    ? [vehicle.size_class]
    : vehicle.options.map((one) => one.size_class);
  return classes.includes(booking.size_class) ? undefined : classes[0];
}

function CorrectionSheet({ booking, usual, onClose }) {
  const text = useText();
  const { tariff, price, write, correct } = useClassCorrection(booking, usual, onClose);
  if (!price) {
    return (
      <Sheet title={text.update.correctClass(usual)} onClose={onClose}>
        {tariff.data ? (
          <Banner tone="danger" message={text.messages.noFare} />
        ) : (
          <Placeholder resource={tariff} cards={1} />
        )}
      </Sheet>
    );
  }
  return (
    <RepriceSheet {...{ booking, price, write, onClose }} sizeClass={usual} onConfirm={correct} />
  );
}

/** Tells the clerk when the class looks wrong for the vehicle, and offers to correct it. */
export function ClassCorrection({ booking }) {
  const words = useText().update;
  const [asked, setAsked] = useState();
  const usual = usualClassOf(booking);
  const action = usual && {
    label: words.correctClass(usual),
    icon: 'swap-horizontal',
    onPress: () => setAsked(usual),
  };
  return (
    <>
      {usual && (
        <Banner tone="warning" message={words.wrongClass(booking, usual)} action={action} />
      )}
      {asked && (
        <CorrectionSheet booking={booking} usual={asked} onClose={() => setAsked(undefined)} />
      )}
    </>
  );
}
