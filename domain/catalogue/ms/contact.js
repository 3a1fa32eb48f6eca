export const contact = {
  title: 'Hubungi kami',
  call: (phone) => `Hubungi ${phone}`,
  write: (email) => `E-mel ke ${email}`,
};
