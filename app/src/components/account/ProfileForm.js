import { profileForm } from '@seberang/domain/account';
import { formatPhone } from '@seberang/domain/phone';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/toast';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { WriteError } from '../kit/Banner';
import { Text } from '../kit/Text';
import { EmailField, NameField, PhoneField } from './fields';

export function ProfileForm({ profile, write }) {
  const text = useText();
  const saved = { full_name: profile.full_name, phone: formatPhone(profile.phone) };
  const form = useForm(profileForm, saved);
  const edited = Object.keys(saved).some((name) => form.values[name] !== saved[name]);

  const save = form.sender(write, () => {
    form.clear();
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
      <WriteError error={write.error} />
      {edited && <Button label={text.profile.save} onPress={save} {...write.button} />}
    </Card>
  );
}
