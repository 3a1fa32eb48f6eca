import { useText } from '../../stores/language';
import { PasswordField, TextField } from '../kit/TextField';

export function NameField(props) {
  const text = useText();
  return (
    <TextField
      icon="account-outline"
      label={text.labels.name}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const text = useText();
  return (
    <TextField
      icon="cellphone"
      label={text.labels.phone}
      placeholder={text.auth.phoneExample}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function EmailField(props) {
  const text = useText();
  return (
    <TextField
      icon="email-outline"
      label={text.labels.email}
      placeholder={text.auth.emailExample}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Tells a password manager which of its entries the new password belongs to. */
export const UsernameField = ({ email }) => (
  <EmailField readOnly value={email} autoComplete="username" />
);

export function NewPasswordField(props) {
  const text = useText();
  return (
    <PasswordField
      label={text.password.new}
      hint={text.auth.passwordHint}
      autoComplete="new-password"
      {...props}
    />
  );
}
