import Baby from 'lucide-react-native/icons/baby';
import { t } from '@/i18n';
import type { Section } from '@/sections/section.types';
import { babyCsv } from './baby.csv';
import { chosenBabyId } from './chosen-baby.store';

export const babySection: Section = {
  key: 'baby',
  title: () => t('baby.title'),
  blurb: () => t('baby.blurb'),
  icon: Baby,
  placement: 'tab',
  records: [
    { type: 'Subject', match: { kind: 'baby' } },
    { type: 'BabyEvent', entry: { date: 'at' } }
  ],
  csv: babyCsv,
  chooseSubject: chosenBabyId.set,
  parts: []
};
