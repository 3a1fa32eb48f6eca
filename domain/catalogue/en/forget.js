export const forget = {
  action: 'Remove my details from this device',
  title: 'Remove your details?',
  body: 'The saved e-mail and any unfinished booking will be removed from this device. Your account and its bookings stay as they are.',
  confirm: 'Yes, remove them',
  keep: 'Keep them',
  done: 'Your details were removed from this device',
};
