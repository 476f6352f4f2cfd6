export const subjects = {
  deleteTitle: 'Delete {{name}}?',
  deleteMessage_zero: 'This cannot be undone.',
  deleteMessage_one: 'Their one entry is deleted too. This cannot be undone.',
  deleteMessage_other:
    'Their {{count, number}} entries are deleted too. This cannot be undone.'
} as const;
