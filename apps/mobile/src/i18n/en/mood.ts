export const mood = {
  title: 'Mood',
  blurb: 'A daily journal and its trends'
} as const;
