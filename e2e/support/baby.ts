export async function addBaby(app, name = 'Ada') {
  await app.press('Add baby');
  await app.saveSheet({ Name: name });
}

export async function addBottle(app, amount, more = {}) {
  await app.press('Bottle');
  await app.saveSheet({ Amount: amount, ...more });
}

export async function startWithFeed(app) {
  await app.start('/baby');
  await addBaby(app);
  await addBottle(app, '120');
}
