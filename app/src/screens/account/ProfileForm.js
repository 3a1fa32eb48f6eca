import { profileForm } from '@seberang/domain/account';
import { formatPhone } from '@seberang/domain/phone';
import { useEditForm } from '../../hooks/useForm';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Text } from '../../components/kit/Text';
import { EmailField, NameField, PhoneField } from '../../components/account/fields';

export function ProfileForm({ profile, write }) {
  const text = useText();
  const saved = { full_name: profile.full_name, phone: formatPhone(profile.phone) };
  const form = useEditForm(profileForm, saved, { saving: write.pending });
  const { edited } = form;
  const emailHint = profile.role === 'staff' ? text.profile.emailFixed : text.profile.emailByUs;
  const save = form.sender(write, () => {
    form.hideErrors();
    showToast(text.profile.saved);
  });

  return (
    <Card>
      <Text variant="lead" heading={2}>
        {text.profile.details}
      </Text>
      <NameField {...form.field('full_name')} onNext={() => form.focus('phone')} />
      <PhoneField {...form.field('phone')} onDone={() => edited && save()} />
      <EmailField readOnly value={profile.email} hint={emailHint} />
      <WriteError error={edited && write.error} />
      {edited && <Button label={text.profile.save} onPress={save} {...write.button} />}
    </Card>
  );
}
