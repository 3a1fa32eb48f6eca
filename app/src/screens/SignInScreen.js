import { View } from 'react-native';
import { signInForm } from '@seberang/domain/account';
import { useSignIn } from '../api/account';
import { AuthFrame } from '../components/account/AuthFrame';
import { EmailField } from '../components/account/fields';
import { TextButton } from '../components/kit/Button';
import { Banner } from '../components/kit/Banner';
import { PasswordField } from '../components/kit/TextField';
import { useText } from '../stores/language';
import { useForm } from '../hooks/useForm';
import { layout } from '../styles/layout';

export function SignInScreen({ navigation, route }) {
  const text = useText();
  const { email = '', expired } = route.params ?? {};
  const form = useForm(signInForm, { email });
  const signIn = useSignIn();
  const submit = form.sender(signIn);

  return (
    <AuthFrame
      title={text.auth.signInGreeting}
      label={text.auth.signIn}
      write={signIn}
      onSubmit={submit}
    >
      {expired && <Banner message={text.auth.expired} />}
      <EmailField {...form.field('email')} onNext={() => form.focus('password')} />
      <PasswordField
        {...form.field('password')}
        label={text.labels.password}
        autoComplete="current-password"
        onDone={submit}
      />
      <View style={layout.centre}>
        <TextButton
          label={text.auth.forgot}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
        <TextButton
          label={text.auth.toSignUp}
          onPress={() => navigation.navigate('SignUp', undefined, { pop: true })}
        />
      </View>
    </AuthFrame>
  );
}
