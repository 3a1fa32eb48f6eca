import { PASSWORD_LENGTH } from '../../account.js';

export const auth = {
  signIn: 'Log masuk',
  signUp: 'Daftar akaun',
  signInGreeting: 'Selamat kembali',
  signUpGreeting: 'Selamat datang',
  toSignUp: 'Pengguna baharu? Daftar akaun',
  toSignIn: 'Sudah ada akaun? Log masuk',
  forgot: 'Lupa kata laluan?',
  phoneExample: 'cth. 012-345 6789',
  emailExample: 'nama@example.com',
  passwordHint: `Sekurang-kurangnya ${PASSWORD_LENGTH.least} aksara`,
  signUpSubject: (email) => `akaun baharu untuk ${email}`,
  didYouMean: (email) => `Adakah maksud anda ${email}?`,
  useSpelling: 'Gunakan alamat ini',
  alreadyYours: 'Jika akaun itu milik anda, sila log masuk.',
  expired: 'Sesi anda telah tamat. Log masuk semula untuk meneruskan.',
};
