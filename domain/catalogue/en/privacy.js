export const privacy = {
  title: 'Privacy notice',
  operator: (name) => `This service is run by ${name}, which is responsible for your data.`,
  sections: [
    [
      'What we collect',
      "You give us your name, e-mail address, mobile number and password, and the details of each vehicle and booking. If you name someone to collect a vehicle, you give us their name and mobile number, so please ask them first. We record each step of a shipment, which of our staff entered it and any note that they add, and whether you or your representative collected the vehicle, with the representative's name. We also keep your language and whether you want e-mail updates. The app sends a random identifier for notifications, and we keep a hash of the network address of each sign-in for 90 days, to stop others guessing your password. We collect no analytics and no location.",
    ],
    [
      'Why we need it',
      'To run your account, ship your vehicle, show you its progress and contact you about it, and to show afterwards who received and collected it. Notes, reasons, a representative and e-mail updates are optional. Without the rest we cannot take a booking.',
    ],
    [
      'Who sees it',
      "Our port staff see your name, mobile number, e-mail address and bookings, and the representative you name. They can find a booking by your name or number, or your representative's. We may copy bookings, with your name and e-mail address, into our accounts. Our mail provider handles the e-mails with your codes and, if you turn them on, your updates. We do not sell your data or use it for marketing.",
    ],
    [
      'How we keep it',
      'It is encrypted on its way to us, and your password is stored only as a hash. A copy of your bookings stays on your device until you sign out. We keep your data, and that of any representative, until you ask us to delete it; backup copies go when they are replaced.',
    ],
    [
      'Your rights',
      'Under the Personal Data Protection Act 2010 you may see and correct your data, limit its use or withdraw your consent. Use Profile to change your details, turn off e-mail updates or request deletion. For any other request or a complaint, speak to our staff at Port Klang, Kota Kinabalu or Kuching.',
    ],
  ],
};
