import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { exerciseLibraryPage } from '@/features/exercises/exercises.page';
import { t } from '@/i18n';
import type { Section } from '@/sections/section.types';
import { RestDriver } from './components/rest-driver';
import { restClock } from './rest.clock';
import { workoutsCsv } from './workouts.csv';

export const workoutsSection: Section = {
  key: 'workouts',
  title: () => t('workouts.title'),
  blurb: () => t('workouts.blurb'),
  icon: Dumbbell,
  placement: 'tab',
  records: [
    { type: 'Schedule' },
    {
      type: 'Session',
      entry: { date: 'startedAt', match: { status: 'finished' } }
    },
    { type: 'SetLog' }
  ],
  csv: workoutsCsv,
  running: [{ clock: restClock, Driver: RestDriver }],
  parts: [],
  pages: [exerciseLibraryPage]
};
