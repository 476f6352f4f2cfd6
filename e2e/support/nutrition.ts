import { expect } from './app';

export const KCAL = 'Calories per 100 g';

export const dayTotal = app =>
  app.page.getByRole('group', { name: 'Day total' });

export const mealGroup = (app, name) =>
  app.page.getByRole('group', { name, exact: true });

export const expectKcal = (app, kcal) =>
  expect(dayTotal(app).getByText(/kcal$/)).toHaveText(`${kcal} kcal`);

export async function startEntry(app, values = {}, button = 'Add food') {
  await app.press(button);
  await app.press('Enter manually');
  await app.fill(values);
}

export async function saveEntry(app, values = {}) {
  await app.fill(values);
  await app.press('Save');
  await expect(dayTotal(app)).toBeVisible();
}

/** From the day to the day: by default 150 g of rice, which is 300 kcal. */
export async function addFood(app, values = {}, button = 'Add food') {
  await startEntry(app, {}, button);
  await saveEntry(app, {
    Name: 'Rice',
    Amount: '150',
    [KCAL]: '200',
    ...values
  });
}

/** From the day to the new person's day. */
export async function addPerson(app, Name = 'Nan', Relation = 'Grandmother') {
  await app.press('People');
  await app.press('Add person');
  await app.saveSheet({ Name, Relation });
  await app.row(new RegExp(`^${Name}`)).click();
  await expect(app.heading(`${Name}’s day`)).toBeVisible();
}

/** From the day to the day, through the log's own screen. */
async function addIntake(app, log, button, values) {
  await app.row(new RegExp(`^${log}`)).click();
  await app.press(button);
  await app.saveSheet(values);
  await app.press('Back');
}

export const addDrink = (app, Amount = '250') =>
  addIntake(app, 'Drinks', 'Add drink', { Amount });

export const addSupplement = (app, Name = 'Iron', Dose = '14 mg') =>
  addIntake(app, 'Supplements', 'Add supplement', { Name, Dose });

// Both taps reach the same button, however soon its screen closes.
export const tapTwice = button =>
  button.evaluate(element => {
    element.click();
    element.click();
  });
