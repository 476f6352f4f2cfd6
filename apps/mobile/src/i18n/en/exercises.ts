export const exercises = { title: 'Exercise library' } as const;
