export const routines = {
  title: 'Routines',
  blurb: 'Guided steps and interval timers',
  timers: { title: 'Interval timers' }
} as const;
