import { ME } from '@logbook/core/ids';
import { beforeEach, expect, test } from 'vitest';
import { foodRules, foodTexts } from '@/features/nutrition/food-input';
import {
  applyMealSchedule,
  changeLog,
  listFoods,
  logFood,
  logsOfDay,
  saveFood
} from '@/features/nutrition/food.repository';
import {
  foodWithBarcode,
  per100OfLog,
  portionOf,
  totalOf
} from '@/features/nutrition/food.utils';
import { openTestLogbook } from '../support/sqlite';

const when = { date: '2027-01-03', meal: 'lunch' };
const sitting = { subjectId: ME, ...when };
const per100 = { kcal: 130, protein: 2.7, carb: 28, fat: 0.3 };
const rice = { name: 'Rice', barcode: null, grams: 150, ...per100 };

let logbook;
beforeEach(async () => {
  logbook = await openTestLogbook();
});

const log = (food, more = {}) =>
  logbook.write(tx =>
    logFood(tx, food, { ...sitting, source: 'manual', keep: true, ...more })
  );

/** Opens an entry in the form, types over some fields, and saves. */
function edit(entry, typed) {
  const texts = foodTexts({ ...entry, per100: per100OfLog(entry) });
  const food = foodRules.parse({ ...texts, ...typed });
  return logbook.write(tx => changeLog(tx, entry, food, when));
}

test('a portion rounds halves up, and a total is the sum of what is shown', () => {
  const portion = portionOf({ ...per100, kcal: 131 }, 150);
  expect(portion).toEqual({ kcal: 197, protein: 4.1, carb: 42, fat: 0.5 });
  expect(totalOf([portion, portion, portion])).toEqual({
    kcal: 591,
    protein: 12.3,
    carb: 126,
    fat: 1.5
  });
});

test('changing the grams there and back compounds no rounding', async () => {
  const entry = await log(rice);
  const back = await edit(await edit(entry, { grams: '1' }), { grams: '150' });
  expect(back).toEqual({ ...entry, updatedAt: back.updatedAt });
});

test.each([0, 3333.333])(
  'an imported entry of %d g keeps its values when only its name changes',
  async grams => {
    const values = { grams, kcal: 195.5, protein: 4.14, carb: 42, fat: 0.5 };
    const entry = await logbook.write(tx =>
      tx.save('FoodLog', { ...sitting, ...values, name: 'Rice', source: 'ai' })
    );
    expect(await edit(entry, { name: 'Pilaf' })).toMatchObject({
      ...values,
      name: 'Pilaf'
    });
  }
);

test('an imported entry scales with its grams', async () => {
  const entry = { ...(await log(rice)), per100: null };
  expect(await edit(entry, { grams: '300' })).toMatchObject({
    kcal: 390,
    protein: 8.2
  });
});

test('the same food typed twice is saved once, and another never overwrites it', async () => {
  await log(rice);
  await log({ ...rice, name: 'rice', grams: 80 });
  await log({ ...rice, kcal: 350 });
  await log({ ...rice, name: 'Soup' }, { keep: false });
  const foods = await listFoods(logbook.db);
  expect(foods.map(food => food.kcal100).sort()).toEqual([130, 350]);
});

test('a saved food is found by any spelling of its barcode, and replaced only on request', async () => {
  const { foodId } = await log({ ...rice, barcode: '036000291452' });
  const find = async code => foodWithBarcode(await listFoods(logbook.db), code);
  const other = { ...rice, barcode: '0036000291452', kcal: 99 };
  await log(other, { foodId, keep: false });
  expect(await find(other.barcode)).toMatchObject({ id: foodId, kcal100: 130 });
  await log(other, { foodId, keep: true });
  expect(await find('036000291452')).toMatchObject({ id: foodId, kcal100: 99 });
  expect(await find('')).toBeUndefined();
});

test('a meal schedule adds the foods that are left, to one person’s day', async () => {
  await logbook.write(async tx => {
    const kept = await saveFood(tx, rice);
    const gone = await saveFood(tx, { ...rice, name: 'Beans' });
    await tx.remove('Food', [gone.id]);
    const items = [gone, kept].map(({ id }) => ({ foodId: id, grams: 200 }));
    await applyMealSchedule(tx, { items }, sitting);
  });
  expect(await logsOfDay(logbook.db, ME, when.date)).toMatchObject([
    { name: 'Rice', kcal: 260, source: 'meal' }
  ]);
  expect(await logsOfDay(logbook.db, 'someone else', when.date)).toEqual([]);
});
