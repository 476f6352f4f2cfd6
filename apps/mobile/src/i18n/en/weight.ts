export const weight = {
  title: 'Weight',
  blurb: 'Your body weight over time'
} as const;
