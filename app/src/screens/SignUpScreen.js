import { View } from 'react-native';
import { signUpForm } from '@seberang/domain/account';
import { useSignUp } from '../api/account';
import { AuthFrame } from '../components/account/AuthFrame';
import { EmailField, NameField, PhoneField } from '../components/account/fields';
import { TextButton } from '../components/kit/Button';
import { PasswordField } from '../components/kit/TextField';
import { useText } from '../stores/language';
import { useForm } from '../hooks/useForm';
import { layout } from '../styles/layout';

export function SignUpScreen({ navigation }) {
  const text = useText();
  const form = useForm(signUpForm);
  const signUp = useSignUp();
  const submit = form.sender(signUp);

  return (
    <AuthFrame
      title={text.auth.signUpGreeting}
      label={text.auth.signUp}
      write={signUp}
      onSubmit={submit}
    >
      <NameField {...form.field('full_name')} onNext={() => form.focus('phone')} />
      <PhoneField {...form.field('phone')} onNext={() => form.focus('email')} />
      <EmailField {...form.field('email')} onNext={() => form.focus('password')} />
      <PasswordField
        {...form.field('password')}
        label={text.labels.password}
        hint={text.auth.passwordHint}
        autoComplete="new-password"
        onDone={submit}
      />
      <View style={layout.centre}>
        <TextButton
          icon="shield-lock-outline"
          label={text.profile.privacy}
          onPress={() => navigation.navigate('Privacy')}
        />
        <TextButton
          label={text.auth.toSignIn}
          onPress={() => navigation.navigate('SignIn', { email: form.values.email }, { pop: true })}
        />
      </View>
    </AuthFrame>
  );
}
