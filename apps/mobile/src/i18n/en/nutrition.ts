export const nutrition = {
  title: 'Nutrition',
  blurb: 'Food, drinks and supplements',
  drinks: { title: 'Drinks' },
  supplements: { title: 'Supplements' },
  people: { title: 'People' }
} as const;
