export const weight = {
  title: 'Weight',
  blurb: 'Your body weight over time',
  add: 'Add weight',
  edit: 'Edit weight',
  field: 'Weight',
  empty: 'Add your weight to see how it changes.',
  latest: 'Latest',
  change: '{{change}} since {{date}}',
  unchanged: 'No change since {{date}}',
  period: 'Period',
  periods: { month: 'Month', quarter: '3 months', year: 'Year', all: 'All' },
  chart:
    'Weight chart: from {{first}} on {{from}} to {{last}} on {{to}}. Lowest {{lowest}}, highest {{highest}}.',
  chartOfOne: 'Weight chart: {{last}} on {{to}}.'
} as const;
