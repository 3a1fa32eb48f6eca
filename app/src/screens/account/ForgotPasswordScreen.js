import { View } from 'react-native';
import { forgotForm } from '@seberang/domain/account';
import { useRequestCode } from '../../api/auth';
import { useOperator } from '../../api/operator';
import { AuthFrame } from './AuthFrame';
import { OperatorLinks } from './OperatorContact';
import { EmailField } from '../../components/account/fields';
import { TextButton } from '../../components/kit/Button';
import { Hint } from '../../components/kit/Text';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { layout } from '../../styles/layout';

export function ForgotPasswordScreen({ navigation, route }) {
  const text = useText();
  const form = useForm(forgotForm, route.params);
  const requestCode = useRequestCode();
  const operator = useOperator().data;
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
      <View style={layout.centre}>
        <Hint style={layout.centreText}>{text.forgot.wrongAddress}</Hint>
        <OperatorLinks operator={operator} />
      </View>
    </AuthFrame>
  );
}
