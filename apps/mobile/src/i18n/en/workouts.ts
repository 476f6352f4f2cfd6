export const workouts = {
  title: 'Workouts',
  blurb: 'Schedules, sets and history'
} as const;
