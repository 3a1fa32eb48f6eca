import { forgotForm } from '@seberang/domain/account';
import { useRequestCode } from '../api/account';
import { AuthFrame } from '../components/account/AuthFrame';
import { EmailField } from '../components/account/fields';
import { useText } from '../stores/language';
import { useForm } from '../hooks/useForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const text = useText();
  const form = useForm(forgotForm, route.params);
  const requestCode = useRequestCode();
  const submit = form.sender(requestCode, ({ email }) =>
    navigation.navigate('ResetPassword', { email }),
  );

  return (
    <AuthFrame
      title={text.forgot.title}
      intro={text.forgot.body}
      label={text.forgot.send}
      write={requestCode}
      onSubmit={submit}
    >
      <EmailField {...form.field('email')} onDone={submit} />
    </AuthFrame>
  );
}
