export const password = {
  title: 'Change password',
  body: 'You stay signed in here, and are signed out on your other devices.',
  current: 'Current password',
  new: 'New password',
  save: 'Save password',
  done: 'Password changed',
  subject: 'your new password',
};
