import type { ToneName } from './cues';

export const TONE_FILES: Record<ToneName, number> = {
  count: require('../../../assets/sounds/count.wav'),
  work: require('../../../assets/sounds/work.wav'),
  rest: require('../../../assets/sounds/rest.wav'),
  end: require('../../../assets/sounds/end.wav')
};
