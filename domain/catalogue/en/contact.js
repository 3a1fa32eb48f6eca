export const contact = {
  title: 'Contact us',
  call: (phone) => `Call ${phone}`,
  write: (email) => `E-mail ${email}`,
};
