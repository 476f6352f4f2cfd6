export const settings = {
  title: 'Settings',
  logbook: 'Your logbook',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  units: 'Units',
  weightUnit: 'Weight unit',
  volumeUnit: 'Volume unit',
  notice: 'This app is not a medical device and gives no medical advice.',
  version: 'Version {{version}}',
  welcome: 'What would you like to log?',
  welcomeHint:
    'Change your mind at any time. A section that you switch off keeps its entries.',
  noAccount: 'No account is needed. Your entries stay on this device.',
  continue: 'Continue'
} as const;
