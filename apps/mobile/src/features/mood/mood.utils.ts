import type { Row } from '@/db/schema/records.schema';
import { t } from '@/i18n';

export type MoodEntry = Row<'MoodEntry'>;

export const SCORES = [1, 2, 3, 4, 5] as const;
export type Score = (typeof SCORES)[number];

/** The two things that an entry scores. */
export const SCALES = ['mood', 'energy'] as const;
export type Scale = (typeof SCALES)[number];

export const scoreName = (scale: Scale, score: number) =>
  t(`mood.${scale === 'mood' ? 'moods' : 'energies'}.score${score as Score}`);

/** `4 · Good`. */
export const showScore = (scale: Scale, score: number) =>
  t('mood.score', { score, name: scoreName(scale, score) });

export const moodColour = (mood: number) => `mood${mood as Score}` as const;
