import { useEffect, useState } from 'react';
import { useText } from '../../stores/language';
import { CustomerContact } from '../../components/account/CustomerContact';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Placeholder } from '../../components/kit/EmptyState';
import { BookingParticulars } from './BookingParticulars';
import { BookingSummary, MayCollect } from './BookingSummary';
import { ClassCorrection } from './ClassCorrection';
import { DeskTimeline } from './DeskTimeline';
import { SailingField } from './SailingChoice';
import { UpdateForm } from './UpdateForm';
import { UpdateSheet } from './UpdateSheet';
import { useStatusUpdate } from './useStatusUpdate';
import { EarlyNotice, Warnings } from './Warnings';

/** A scanner that ends with CR and LF presses Enter twice. The second has passed by then. */
const SUFFIX_MS = 150;

/** With `takesEnter`, it gets the keyboard's focus. */
function SaveButton({ update: { form, write, propose }, takesEnter }) {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), SUFFIX_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      autoFocus={takesEnter && waited}
      look={form.values.status ? 'primary' : 'plain'}
      label={useText().staffUpdate.save}
      disabled={write.button.disabled}
      onPress={propose}
    />
  );
}

function Loaded({ resource, Frame, onSaved, onClose }) {
  const update = useStatusUpdate(resource.data, onSaved);
  // Once the clerk has put the focus in the form, Save must not take it from under their keys.
  const [inForm, setInForm] = useState(false);
  const { booking, form } = update;
  const footer = update.choices.length > 0 && (
    <SaveButton update={update} takesEnter={update.byEnter && !inForm} />
  );
  const timeline = booking.events ? (
    <DeskTimeline booking={booking} />
  ) : (
    <Placeholder resource={resource} cards={1} />
  );
  const particulars = <BookingParticulars booking={booking} />;

  return (
    <Frame {...{ resource, footer, timeline, particulars, onClose }}>
      <Warnings urgent update={update} />
      <Card onFocus={() => setInForm(true)}>
        <BookingSummary booking={booking} />
        {booking.customer && <CustomerContact customer={booking.customer} />}
        <UpdateForm update={update}>
          <EarlyNotice update={update} />
          <ClassCorrection booking={booking} />
          {booking.status === 'arrived' && booking.collector_name && (
            <MayCollect booking={booking} />
          )}
          {form.values.status === 'dispatched' && <SailingField booking={booking} form={form} />}
        </UpdateForm>
        {update.proposal && <UpdateSheet update={update} />}
      </Card>
    </Frame>
  );
}

/** One booking at the desk, in a `Frame` from UpdateFrames.js. */
export function StaffUpdate(props) {
  const { resource, Frame, onClose } = props;
  return resource.data ? <Loaded {...props} /> : <Frame resource={resource} onClose={onClose} />;
}
