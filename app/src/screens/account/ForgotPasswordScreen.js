import { View } from 'react-native';
import { forgotForm } from '@seberang/domain/account';
import { useRequestCode } from '../../api/auth';
import { AuthFrame } from './AuthFrame';
import { EmailField } from '../../components/account/fields';
import { TextButton } from '../../components/kit/Button';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { layout } from '../../styles/layout';

export function ForgotPasswordScreen({ navigation, route }) {
  const text = useText();
  const form = useForm(forgotForm, route.params);
  const requestCode = useRequestCode();
  const enterCode = ({ email }) => navigation.navigate('ResetPassword', { email });
  const submit = form.sender(requestCode, enterCode);

  return (
    <AuthFrame
      title={text.forgot.title}
      intro={text.forgot.body}
      label={text.forgot.send}
      write={requestCode}
      onSubmit={submit}
    >
      <EmailField {...form.field('email')} onDone={submit} />
      <View style={layout.centre}>
        <TextButton label={text.forgot.haveCode} onPress={() => form.submit(enterCode)} />
      </View>
    </AuthFrame>
  );
}
