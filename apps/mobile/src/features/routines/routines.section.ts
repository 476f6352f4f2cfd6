import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { exerciseLibraryPage } from '@/features/exercises/exercises.page';
import { t } from '@/i18n';
import type { Part, Section } from '@/sections/section.types';
import { RoutineCues, TimerCues } from './components/run-cues';
import { routinePlayer, timerPlayer } from './players';

export const timersPart: Part = {
  key: 'intervalTimers',
  route: 'timers',
  title: () => t('routines.timers.title'),
  icon: Timer,
  records: [{ type: 'IntervalTimer', entry: { date: 'createdAt' } }],
  running: [{ clock: timerPlayer.clock, Driver: TimerCues }]
};

export const routinesSection: Section = {
  key: 'routines',
  title: () => t('routines.title'),
  blurb: () => t('routines.blurb'),
  icon: Repeat,
  placement: 'tab',
  records: [{ type: 'Routine', entry: { date: 'createdAt' } }],
  running: [{ clock: routinePlayer.clock, Driver: RoutineCues }],
  parts: [timersPart],
  pages: [exerciseLibraryPage]
};
