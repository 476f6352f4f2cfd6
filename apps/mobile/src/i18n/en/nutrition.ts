export const nutrition = {
  title: 'Nutrition',
  blurb: 'Food, drinks and supplements',
  me: 'Me',
  whose: 'Whose day',
  dayOf: '{{name}}’s day',
  backToToday: 'Back to today',
  nothingYet: 'No food logged on this day.',
  kcal: '{{amount}} kcal',
  kcalUnit: 'kcal',
  grams: '{{amount}} g',
  gramsUnit: 'g',
  macros: 'P\u00a0{{protein}} · C\u00a0{{carb}} · F\u00a0{{fat}}',
  nutrients: {
    protein: 'Protein',
    carb: 'Carbs',
    fat: 'Fat'
  },
  meal: 'Meal',
  meals: {
    breakfast: 'Breakfast',
    lunch: 'Lunch',
    dinner: 'Dinner',
    snack: 'Snack'
  },
  addTo: {
    breakfast: 'Add to breakfast',
    lunch: 'Add to lunch',
    dinner: 'Add to dinner',
    snack: 'Add a snack'
  },
  amount: 'Amount',
  dayTotal: 'Day total',
  portion: 'This portion',
  recent: 'Recent',
  entry: {
    add: 'Add food',
    new: 'Food entry',
    edit: 'Edit entry',
    manually: 'Enter manually',
    kcal100: 'Calories per 100 g',
    macrosHint: 'Per 100 g. These three are optional.',
    keep: 'Save to my foods',
    replace: 'Replace my saved food',
    useSaved: 'Use saved food: {{name}}'
  },
  foods: {
    title: 'Saved foods',
    search: 'Search saved foods',
    add: 'Add to saved foods',
    new: 'New food',
    edit: 'Edit food',
    choose: 'Choose a food',
    serving: 'Serving',
    empty: 'Foods that you save show up here, recent first.',
    noMatch: 'No saved food has that name.',
    more: 'Search to find the others.',
    pastStays: 'Days already logged stay as they are.',
    deleted: 'Food deleted. Past days are unchanged.'
  },
  schedules: {
    title: 'Meal schedules',
    add: 'Add meal schedule',
    new: 'New meal schedule',
    edit: 'Edit meal schedule',
    empty: 'Name a set of foods, and log them all at once.',
    foods: 'Foods',
    count_one: '{{count}} food',
    count_other: '{{count}} foods',
    noFoods: 'Add the foods that make up this meal.',
    amountOf: 'Amount of {{name}}',
    remove: 'Remove {{name}}',
    gone: 'Deleted food',
    skipped: 'Left out when applied',
    leftOut_one: 'One food has been deleted, and is left out.',
    leftOut_other: '{{count}} foods have been deleted, and are left out.',
    apply: 'Apply',
    applied_one: 'One food added.',
    applied_other: '{{count}} foods added.',
    deleted: 'Meal schedule deleted.'
  },
  scan: {
    title: 'Scan barcode',
    barcode: 'Barcode',
    aim: 'Point the camera at the barcode, or type its digits.',
    lookUp: 'Look up',
    lookingUp: 'Looking up…',
    notFound: 'Product not found — enter manually',
    credit:
      'May contain data from Open Food Facts, available under the Open Database License (ODbL)',
    invalid: 'Enter the 8 to 14 digits under the bars.',
    asking: 'Allow the camera to scan a barcode. No picture is kept or sent.',
    allow: 'Allow camera',
    denied: 'Camera access is off. Allow it in settings to scan.',
    settings: 'Open settings',
    browserSettings:
      'Allow the camera in this site’s settings, beside the address bar.',
    unavailable: 'The scanner could not be started.'
  },
  drinks: {
    title: 'Drinks',
    add: 'Add drink',
    edit: 'Edit drink',
    empty: 'No drinks logged yet.',
    kind: 'Drink',
    usual: { water: 'Water', coffee: 'Coffee', tea: 'Tea', milk: 'Milk' }
  },
  supplements: {
    title: 'Supplements',
    add: 'Add supplement',
    edit: 'Edit supplement',
    empty: 'No supplements logged yet.',
    dose: 'Dose',
    doseExample: 'Such as 1 tablet or 10 mg',
    taken: '{{count}} taken'
  },
  people: {
    title: 'People',
    add: 'Add person',
    edit: 'Edit person',
    editNamed: 'Edit {{name}}',
    empty: 'Add someone to log their food apart from your own.',
    relation: 'Relation',
    relationExample: 'Such as daughter or father'
  },
  csv: {
    meal: 'Meal',
    food: 'Food',
    grams: 'Amount (g)',
    kcal: 'Calories (kcal)',
    protein: 'Protein (g)',
    carb: 'Carbohydrates (g)',
    fat: 'Fat (g)',
    drink: 'Drink',
    amount: 'Amount',
    supplement: 'Supplement',
    dose: 'Dose'
  }
} as const;
