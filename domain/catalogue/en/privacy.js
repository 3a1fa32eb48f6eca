export const privacy = {
  title: 'Privacy notice',
  sections: [
    [
      'What we collect',
      'You give us your name, e-mail address, mobile number and password, and the details of each vehicle and booking. The app also sends a random identifier for notifications. We collect no analytics and no location.',
    ],
    [
      'Why we need it',
      'To run your account, ship your vehicle, show you its progress and contact you about it. Notes and reasons are optional. Without the rest we cannot take a booking.',
    ],
    [
      'Who sees it',
      'Our port staff see your name, mobile number and bookings, and your e-mail address if you ask for deletion. Our mail provider handles the e-mail with your reset code. We do not sell your data or use it for marketing.',
    ],
    [
      'How we keep it',
      'It is encrypted on its way to us, and your password is stored only as a hash. A copy of your bookings stays on your device until you sign out. We keep your data until you ask us to delete it; backup copies go when they are replaced.',
    ],
    [
      'Your rights',
      'Under the Personal Data Protection Act 2010 you may see and correct your data, limit its use or withdraw your consent. Use Profile to change your details or request deletion. For any other request or a complaint, speak to our staff at Port Klang, Kota Kinabalu or Kuching.',
    ],
  ],
};
