import { passwordForm } from '@seberang/domain/account';
import { useChangePassword } from '../../api/auth';
import { AuthFrame } from './AuthFrame';
import { NewPasswordField, UsernameField } from '../../components/account/fields';
import { PasswordField } from '../../components/kit/TextField';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { showToast } from '../../stores/toast';

export function ChangePasswordScreen({ navigation }) {
  const text = useText();
  const words = text.password;
  const { email } = useProfile();
  const form = useForm(passwordForm);
  const write = useChangePassword(() => {
    if (navigation.isFocused()) navigation.goBack();
    showToast(words.done);
  });
  const submit = form.sender(write);

  return (
    <AuthFrame
      title={words.title}
      intro={words.body}
      label={words.save}
      write={write}
      onSubmit={submit}
    >
      <UsernameField email={email} />
      <PasswordField
        {...form.field('current_password')}
        label={words.current}
        autoComplete="current-password"
        onNext={() => form.focus('password')}
      />
      <NewPasswordField {...form.field('password')} onDone={submit} />
    </AuthFrame>
  );
}
