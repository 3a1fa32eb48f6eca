export const draft = {
  title: 'Your unfinished booking',
  resume: 'Continue booking',
  waiting:
    'You have a booking that is not finished. Carry on with it, or remove it and start afresh.',
  afresh: 'Start afresh',
  discardUnsure:
    'What you have entered will be removed. If your booking did go through, it stays booked and will show on Home.',
  discard: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardBody: 'What you have entered will be removed. No booking is changed.',
  discardConfirm: 'Yes, discard',
  keep: 'Keep draft',
};
