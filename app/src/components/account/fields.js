import { text } from '../../config/text';
import { TextField } from '../kit/TextField';

export const NameField = (props) => (
  <TextField
    icon="account-outline"
    label={text.labels.name}
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
    {...props}
  />
);

export const PhoneField = (props) => (
  <TextField
    icon="cellphone"
    label={text.labels.phone}
    placeholder={text.auth.phoneExample}
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);

export const EmailField = (props) => (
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
