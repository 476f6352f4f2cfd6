import { CueDriver } from '@/features/clocks/components/cue-driver';
import { routinePlayer, timerPlayer } from '../players';
import { scriptOf } from '../run-plan';

export const RoutineCues = () => (
  <CueDriver clock={routinePlayer.clock} scriptOf={scriptOf} />
);

export const TimerCues = () => (
  <CueDriver clock={timerPlayer.clock} scriptOf={scriptOf} />
);
