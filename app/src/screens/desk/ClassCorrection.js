import { useState } from 'react';
import { useClassCorrection } from './useClassCorrection';
import { usualClassOf } from '@seberang/domain/class-advice';
import { useText } from '../../stores/language';
import { RepriceSheet } from '../../components/booking/RepriceSheet';
import { Banner } from '../../components/kit/Banner';
import { Placeholder } from '../../components/kit/EmptyState';
import { Sheet } from '../../components/kit/Sheet';

function CorrectionSheet({ booking, usual, onClose }) {
  const text = useText();
  const { tariff, price, write, correct } = useClassCorrection(booking, usual, onClose);
  if (!price) {
    return (
      <Sheet title={text.staffUpdate.correctClass(usual)} onClose={onClose}>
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
  const words = useText().staffUpdate;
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
