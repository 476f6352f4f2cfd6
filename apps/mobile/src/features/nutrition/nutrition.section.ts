import { ME } from '@logbook/core/ids';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import { t } from '@/i18n';
import type { Part, Section } from '@/sections/section.types';
import { chosenEaterId } from './chosen-eater.store';
import { drinksCsv, foodCsv, supplementsCsv } from './nutrition.csv';

export const drinksPart: Part = {
  key: 'drinks',
  route: 'drinks',
  title: () => t('nutrition.drinks.title'),
  icon: GlassWater,
  records: [{ type: 'DrinkLog', entry: { date: 'at' } }],
  csv: drinksCsv
};

export const supplementsPart: Part = {
  key: 'supplements',
  route: 'supplements',
  title: () => t('nutrition.supplements.title'),
  icon: Pill,
  records: [{ type: 'SupplementLog', entry: { date: 'at' } }],
  csv: supplementsCsv
};

export const peoplePart: Part = {
  key: 'people',
  route: 'people',
  title: () => t('nutrition.people.title'),
  icon: Users,
  records: [{ type: 'Subject', match: { kind: 'person' } }],
  alsoHides: [
    { type: 'FoodLog', except: { subjectId: ME }, entry: { date: 'date' } },
    { type: 'DrinkLog', except: { subjectId: ME }, entry: { date: 'at' } },
    { type: 'SupplementLog', except: { subjectId: ME }, entry: { date: 'at' } }
  ],
  chooseSubject: chosenEaterId.set
};

export const nutritionSection: Section = {
  key: 'nutrition',
  title: () => t('nutrition.title'),
  blurb: () => t('nutrition.blurb'),
  icon: Utensils,
  placement: 'tab',
  records: [
    { type: 'Food' },
    { type: 'FoodLog', entry: { date: 'date' } },
    { type: 'MealSchedule' }
  ],
  csv: foodCsv,
  parts: [drinksPart, supplementsPart, peoplePart]
};
