import { profileForm } from '@seberang/domain/account';
import { formatPhone } from '@seberang/domain/phone';
import { useState } from 'react';
import { useFields } from '../../hooks/useForm';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Text } from '../../components/kit/Text';
import { EmailField, NameField, PhoneField } from '../../components/account/fields';

const only = (fields, test) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => test(name, value)));

/** Fields that have not been edited follow the profile, and are not sent. */
export function ProfileForm({ profile, write }) {
  const text = useText();
  const saved = { full_name: profile.full_name, phone: formatPhone(profile.phone) };
  const [edits, setEdits] = useState({});
  // A field typed back to what is saved is still an edit while a save may be changing that.
  const unsettled = ['sending', 'unknown'].includes(write.outcome);
  const change = (edit) =>
    setEdits((before) =>
      only({ ...before, ...edit }, (name, typed) => unsettled || typed !== saved[name]),
    );
  const form = useFields(profileForm, { ...saved, ...edits }, change);
  const edited = Object.keys(edits).length > 0;

  const sendEdits = (tidied, callbacks) =>
    edited &&
    write.send(
      only(tidied, (name) => name in edits),
      callbacks,
    );
  const save = form.sender({ send: sendEdits }, () => {
    setEdits((now) => only(now, (name, typed) => typed !== edits[name]));
    form.hideErrors();
    showToast(text.profile.saved);
  });

  return (
    <Card>
      <Text variant="lead" heading={2}>
        {text.profile.details}
      </Text>
      <NameField {...form.field('full_name')} onNext={() => form.focus('phone')} />
      <PhoneField {...form.field('phone')} onDone={save} />
      <EmailField readOnly value={profile.email} hint={text.profile.emailFixed} />
      <WriteError error={edited && write.error} />
      {edited && <Button label={text.profile.save} onPress={save} {...write.button} />}
    </Card>
  );
}
