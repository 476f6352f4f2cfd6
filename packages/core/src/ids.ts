const FAMILIES = {
  subject: 1,
  exercise: 2,
  tag: 3,
  tagGroup: 4,
  mood: 5,
  layout: 6
};

/** An id that is the same on every device, so that syncing never doubles its record. */
export const fixedId = (family: keyof typeof FAMILIES, serial: number) =>
  `b00c5e1f-000${FAMILIES[family]}-8000-8000-${String(serial).padStart(12, '0')}`;

/** The subject of the user's own food, drinks and supplements. It has no stored record. */
export const ME = fixedId('subject', 0);

export const moodIdOf = (day: string) =>
  fixedId('mood', Number(day.replaceAll('-', '')));
