import Smile from 'lucide-react-native/icons/smile';
import { t } from '@/i18n';
import type { Section } from '@/sections/section.types';
import { moodCsv } from './mood.csv';

export const moodSection: Section = {
  key: 'mood',
  title: () => t('mood.title'),
  blurb: () => t('mood.blurb'),
  icon: Smile,
  placement: 'tab',
  records: [
    { type: 'MoodEntry', entry: { date: 'date' } },
    { type: 'Tag' },
    { type: 'TagGroup' }
  ],
  csv: moodCsv,
  parts: []
};
