import { fixedId } from '@logbook/core/ids';
import { t } from '@/i18n';

// Entries refer to these numbers, so none is ever changed or used again.
const GROUPS = { feelings: 1, activities: 2, company: 3, body: 4 };
const TAGS = [
  [1, 'happy', 'feelings'],
  [2, 'calm', 'feelings'],
  [3, 'grateful', 'feelings'],
  [4, 'anxious', 'feelings'],
  [5, 'stressed', 'feelings'],
  [6, 'sad', 'feelings'],
  [7, 'work', 'activities'],
  [8, 'exercise', 'activities'],
  [9, 'outdoors', 'activities'],
  [10, 'hobby', 'activities'],
  [11, 'travel', 'activities'],
  [12, 'family', 'company'],
  [13, 'friends', 'company'],
  [14, 'partner', 'company'],
  [15, 'alone', 'company'],
  [16, 'sleptWell', 'body'],
  [17, 'sleptBadly', 'body'],
  [18, 'sore', 'body'],
  [19, 'unwell', 'body']
] as const;

export const standardGroups = () =>
  (Object.keys(GROUPS) as (keyof typeof GROUPS)[]).map((key, order) => ({
    id: fixedId('tagGroup', GROUPS[key]),
    name: t(`mood.standardGroups.${key}`),
    order
  }));

export const standardTags = () =>
  TAGS.map(([serial, key, group]) => ({
    id: fixedId('tag', serial),
    name: t(`mood.standardTags.${key}`),
    groupId: fixedId('tagGroup', GROUPS[group]),
    builtIn: true,
    hidden: false
  }));
