import { View } from 'react-native';
import { signUpForm } from '@seberang/domain/account';
import { useSignUp } from '../../api/auth';
import { useCarriedFare } from '../../api/tariff';
import { CheckedFare } from '../../components/draft/CheckedFare';
import { AuthFrame } from './AuthFrame';
import { SpellingHint } from './SpellingHint';
import { EmailField, NameField, PhoneField } from '../../components/account/fields';
import { Banner } from '../../components/kit/Banner';
import { TextButton } from '../../components/kit/Button';
import { PasswordField } from '../../components/kit/TextField';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { layout } from '../../styles/layout';

export function SignUpScreen({ navigation, route }) {
  const text = useText();
  const carried = useCarriedFare();
  const form = useForm(signUpForm, { email: route.params?.email ?? '' });
  const signUp = useSignUp();
  const submit = form.sender(signUp);
  const signIn = () => navigation.popTo('SignIn', { email: form.values.email });

  return (
    <AuthFrame
      above={<CheckedFare {...carried} />}
      title={text.auth.signUpGreeting}
      label={text.auth.signUp}
      write={signUp}
      onSubmit={submit}
    >
      <NameField {...form.field('full_name')} onNext={() => form.focus('phone')} />
      <PhoneField {...form.field('phone')} onNext={() => form.focus('email')} />
      <EmailField {...form.field('email')} onNext={() => form.focus('password')} />
      <SpellingHint email={form.values.email} onUse={(email) => form.change({ email })} />
      {signUp.error?.fields?.email && form.errorOf('email') && (
        <Banner
          message={text.auth.alreadyYours}
          action={{ label: text.auth.signIn, onPress: signIn }}
        />
      )}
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
        <TextButton label={text.auth.toSignIn} onPress={signIn} />
      </View>
    </AuthFrame>
  );
}
