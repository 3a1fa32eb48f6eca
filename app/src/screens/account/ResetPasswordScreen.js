import { resetForm } from '@seberang/domain/account';
import { useRequestCode, useResetPassword } from '../../api/auth';
import { AuthFrame } from './AuthFrame';
import { NewPasswordField, UsernameField } from '../../components/account/fields';
import { Banner, WriteError } from '../../components/kit/Banner';
import { Hint } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { ResendButton } from '../../components/mail/ResendButton';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/toast';

export function ResetPasswordScreen({ navigation, route }) {
  const text = useText();
  const words = text.reset;
  const { email } = route.params;
  const form = useForm(resetForm, { email });
  const reset = useResetPassword(() => showToast(words.done));
  const requestCode = useRequestCode();

  const submit = form.sender(reset);
  const resend = () =>
    requestCode.send({ email }, { onSuccess: () => showToast(words.resent(email)) });
  const signIn = () => navigation.popTo('SignIn', { email });

  return (
    <AuthFrame
      title={words.title}
      intro={words.body(email)}
      label={text.password.save}
      write={reset}
      onSubmit={submit}
    >
      <UsernameField email={email} />
      <TextField
        {...form.field('code')}
        icon="numeric"
        label={words.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onNext={() => form.focus('password')}
      />
      <NewPasswordField {...form.field('password')} onDone={submit} />
      {reset.error?.fields?.code && (
        <Banner message={words.alreadySet} action={{ label: text.auth.signIn, onPress: signIn }} />
      )}
      <Hint>{words.limits}</Hint>
      <WriteError error={requestCode.error} />
      <ResendButton purpose="reset" write={requestCode} onPress={resend} />
    </AuthFrame>
  );
}
