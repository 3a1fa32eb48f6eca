import { View } from 'react-native';
import { signInForm } from '@seberang/domain/account';
import { useSignIn } from '../../api/auth';
import { forgetPastUsers } from '../../api/session';
import { useCarriedFare } from '../../api/tariff';
import { CheckedFare } from '../../components/draft/CheckedFare';
import { AuthFrame } from './AuthFrame';
import { DeletedBanner } from './DeletedBanner';
import { EmailField } from '../../components/account/fields';
import { ForgetDevice } from './ForgetDevice';
import { TextButton } from '../../components/kit/Button';
import { Banner } from '../../components/kit/Banner';
import { PasswordField } from '../../components/kit/TextField';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { layout } from '../../styles/layout';

export function SignInScreen({ navigation, route }) {
  const text = useText();
  const carried = useCarriedFare();
  const expiredEmail = useSession((session) => session.expiredEmail);
  const form = useForm(signInForm, { email: route.params?.email ?? expiredEmail ?? '' });
  const signIn = useSignIn();
  const submit = form.sender(signIn);

  /** This screen stays mounted beneath the next, and must not keep a password or an old error. */
  function clearForm(email) {
    navigation.setParams({ email });
    form.clear();
    signIn.reset();
  }
  function leaveFor(screen) {
    const { email } = form.values;
    clearForm(email);
    navigation.navigate(screen, { email });
  }
  function forget() {
    forgetPastUsers();
    clearForm('');
    showToast(text.forget.done);
  }

  return (
    <AuthFrame
      above={<CheckedFare {...carried} />}
      title={text.auth.signInGreeting}
      label={text.auth.signIn}
      write={signIn}
      onSubmit={submit}
    >
      {expiredEmail && <Banner message={text.auth.expired} />}
      <DeletedBanner />
      <EmailField {...form.field('email')} onNext={() => form.focus('password')} />
      <PasswordField
        {...form.field('password')}
        label={text.labels.password}
        autoComplete="current-password"
        onDone={submit}
      />
      <View style={layout.centre}>
        <TextButton label={text.auth.forgot} onPress={() => leaveFor('ForgotPassword')} />
        <TextButton label={text.auth.toSignUp} onPress={() => leaveFor('SignUp')} />
        <ForgetDevice hasEmail={Boolean(expiredEmail)} onForget={forget} />
      </View>
    </AuthFrame>
  );
}
