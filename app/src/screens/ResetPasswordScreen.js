import { View } from 'react-native';
import { resetForm } from '@seberang/domain/account';
import { useRequestCode, useResetPassword } from '../api/account';
import { AuthFrame } from '../components/account/AuthFrame';
import { TextButton } from '../components/kit/Button';
import { WriteError } from '../components/kit/Banner';
import { PasswordField, TextField } from '../components/kit/TextField';
import { useText } from '../stores/language';
import { useForm } from '../hooks/useForm';
import { showToast } from '../stores/toast';
import { layout } from '../styles/layout';

export function ResetPasswordScreen({ navigation, route }) {
  const text = useText();
  const { email } = route.params;
  const form = useForm(resetForm, { email });
  const reset = useResetPassword();
  const requestCode = useRequestCode();

  const submit = form.sender(reset, () => {
    showToast(text.reset.done);
    navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }] });
  });
  const resend = () =>
    requestCode.send({ email }, { onSuccess: () => showToast(text.reset.resent) });

  return (
    <AuthFrame
      title={text.reset.title}
      intro={text.reset.body(email)}
      label={text.reset.save}
      write={reset}
      onSubmit={submit}
    >
      <TextField
        {...form.field('code')}
        icon="numeric"
        label={text.reset.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onNext={() => form.focus('password')}
      />
      <PasswordField
        {...form.field('password')}
        label={text.reset.password}
        hint={text.auth.passwordHint}
        autoComplete="new-password"
        onDone={submit}
      />
      <WriteError error={requestCode.error} />
      <View style={layout.centre}>
        <TextButton
          label={text.reset.resend}
          disabled={requestCode.button.disabled}
          onPress={resend}
        />
      </View>
    </AuthFrame>
  );
}
