export const backup = {
  title: 'Data',
  rowHint: 'Export, import and erase',
  backup: 'Backup',
  backupHint:
    'One file with all your entries and your layout, including sections that are off. Keep it somewhere safe and private.',
  export: 'Export backup',
  exportFirst: 'Export a backup first',
  exporting: 'Exporting…',
  exported: 'Your file is ready.',
  exportFailed: 'The file could not be made. {{cause}}',

  importBackup: 'Import backup',
  restore: 'Restore a backup',
  importTitle: 'Import a backup',
  import: 'Import',
  reading: 'Checking the file…',
  importing: 'Importing…',
  made: 'Made on {{date}}',
  holdsNothing: 'This backup has no entries to add.',
  items_one: '{{count, number}} item',
  items_other: '{{count, number}} items',
  unknown: 'From a newer app',
  notes: {
    merge:
      'Missing and deleted entries are added. Your newer edits stay as they are.',
    layout: 'Your sections and their order are restored too.',
    hidden: 'Sections that are off get their entries, and stay off.',
    shared: 'A baby or person that someone shares with you is left as it is.',
    standIns:
      'Some entries have no matching baby or person, so they go under: {{names}}.',
    unnamedStandIns:
      'Some entries have no matching baby or person, so they go under a new one.'
  },
  unnamed: { baby: 'Unnamed baby', person: 'Unnamed person' },
  imported_zero: 'Backup imported.',
  imported_one: '{{count, number}} entry imported.',
  imported_other: '{{count, number}} entries imported.',
  nothingNew: 'Nothing to add. Your logbook has it all already.',
  unchanged: 'Nothing was changed.',
  another: 'Choose another file',
  bad: {
    tooLarge:
      'This file is too large. A backup can be up to {{limit, number}} MB.',
    empty: 'This file is empty.',
    broken:
      'This file is incomplete or damaged: it is not valid JSON. Copy or export it again.',
    encoding:
      'This file is not UTF-8 text, so its accents would be lost. Save it again as UTF-8.',
    foreign: 'This file is not a Workout Nutrition Log backup.',
    newer:
      'This backup is from a newer version of the app (format {{version, number}}). Update the app to import it.',
    lacks: 'This backup has no valid “{{field}}”.',
    typeName:
      '“{{type}}” in this backup is not a record type. Types are named like “BabyEvent”.',
    notList: '“{{type}}” in this backup is not a list of records.',
    record: 'This backup has an invalid record, {{record}}. {{cause}}',
    tooDeep: 'It nests deeper than {{limit, number}} levels.'
  },

  csv: 'Export a log as CSV',
  csvRowHint: 'To open in a spreadsheet',
  csvHint: 'Choose a log. A CSV file is for reading, and cannot be imported.',
  me: 'Me',
  subject: 'For',

  erase: 'Erase',
  eraseHint:
    'Erasing is for good. To put a section away and keep its entries, switch it off instead.',
  eraseOne: 'Erase {{title}}',
  deleteAll: 'Delete all data',
  erasing: 'Erasing…',
  erased: '{{title}} was erased.',
  deleted: 'All data was deleted.',
  ask: {
    section: {
      title: 'Erase {{title}}?',
      message:
        'Everything in {{title}} is erased, drafts included. Other sections stay as they are.',
      action_zero: 'Erase',
      action_one: 'Erase {{count, number}} entry',
      action_other: 'Erase {{count, number}} entries'
    },
    all: {
      title: 'Delete all data?',
      message:
        'Everything is deleted, including drafts and sections that are off. Your settings stay.',
      action_zero: 'Delete everything',
      action_one: 'Delete {{count, number}} entry',
      action_other: 'Delete {{count, number}} entries'
    },
    final: 'This cannot be undone.'
  },
  reach: {
    account: 'It also goes from your account and your other devices.',
    nextSignIn: 'It also goes from your account when you next sign in.',
    deviceOnly: 'You are signed out, so your account keeps what it has.'
  }
} as const;
