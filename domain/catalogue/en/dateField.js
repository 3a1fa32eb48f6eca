export const dateField = {
  order: 'Day/month/year',
  unread: 'That is not a date. Type the day, month and year, or pick it from the calendar',
};
