export const getLocales = () => [
  { languageTag: 'en-US', decimalSeparator: '.' }
];
export const getCalendars = () => [{ firstWeekday: 2, uses24hourClock: true }];
