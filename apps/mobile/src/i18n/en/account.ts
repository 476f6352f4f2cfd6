export const account = {
  title: 'Account',
  signedOut: 'Not signed in. Sign in to back up and share.',
  pitch:
    'An account backs up your whole logbook, also the sections that are off, and lets you share a baby or a person.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  server: 'Server',
  signIn: 'Sign in',
  signUp: 'Create account',
  signOut: 'Sign out',
  signOutHint: 'Your entries stay on this device.',
  ownLogbook: 'This is the logbook of {{email}}.',
  otherKept: 'The other one is kept for its own account.',
  afresh: {
    title: 'Start a new logbook?',
    message:
      'The one in view returns only when {{email}} signs in at {{server}}. To bring its entries along, cancel, export a backup, and import it after signing in.',
    action: 'Start a new one'
  },
  setAside: {
    title: 'Logbook without an account',
    hint: 'Kept on this device',
    kept: 'The one without an account is kept in Settings.',
    askTitle: 'Open the logbook without an account?',
    ask: 'The one in view stays on this device too.',
    askSignedIn:
      'This signs you out. Your account’s logbook returns when you sign in again.',
    open: 'Open',
    opened: 'This is the logbook without an account.'
  },
  signedOutByServer:
    'You were signed out. Your entries are kept: sign in again to back them up.',
  forgotten: 'Forgot your password? Whoever runs the server can reset it.',
  input: {
    email: 'Enter an address such as name@example.com.',
    password: 'Use at least {{count}} characters.',
    server: 'Enter an address such as logbook.example.org.',
    insecure: 'Use https, or your password would travel unprotected.'
  },
  sync: {
    title: 'Backup',
    now: 'Sync now',
    running: 'Syncing…',
    never: 'Not synced yet',
    last: 'Last synced: {{day}} {{time}}',
    waiting_zero: 'Nothing waiting',
    waiting_one: '1 change waiting',
    waiting_other: '{{count, number}} changes waiting'
  },
  deletion: {
    title: 'Delete account',
    warning:
      'Your account and everything backed up in it are deleted. This cannot be undone.',
    shares:
      'Those you share with lose your logs, and you lose theirs. Your entries in their logs stay, without your name.',
    wipe: 'Also delete the entries on this device',
    confirm: 'Delete for good',
    kept: 'Account deleted. Your entries are still on this device.',
    wiped: 'Account and entries deleted.'
  },
  notSynced: {
    title: 'Not synced',
    count_one: '1 entry',
    count_other: '{{count, number}} entries',
    hint: 'The server did not take these entries, so a copy of each is kept here.',
    empty: 'Nothing has been left out of your backup.',
    hidden: 'An entry of a section that is off',
    export: 'Export',
    clear: 'Clear',
    clearTitle: 'Clear this list?',
    clearMessage: 'These copies are deleted. This cannot be undone.',
    /** Record types and fields whose own names would not do as words. */
    names: {
      Session: 'Workout',
      SetLog: 'Set',
      Subject: 'Baby or person',
      at: 'Time',
      ml: 'Amount (ml)',
      grams: 'Amount (g)',
      servingG: 'Serving (g)',
      kg: 'Weight (kg)',
      weightKg: 'Weight (kg)',
      durationMin: 'Duration (min)',
      prepSec: 'Preparation (s)',
      workSec: 'Work (s)',
      restSec: 'Rest (s)',
      kcal: 'Calories (kcal)',
      activityKcal: 'Calories (kcal)',
      protein: 'Protein (g)',
      carb: 'Carbohydrates (g)',
      fat: 'Fat (g)',
      kcal100: 'Calories per 100 g',
      protein100: 'Protein per 100 g',
      carb100: 'Carbohydrates per 100 g',
      fat100: 'Fat per 100 g'
    },
    reasons: {
      conflict: 'Replaced by a later change',
      forbidden: 'Only the owner can change this',
      invalid: 'Refused by the server',
      future_stamp: 'Dated in the future',
      no_access: 'The share ended',
      subject_deleted: 'The baby or person was deleted'
    }
  },
  errors: {
    unreachable: 'The server cannot be reached. Check your connection.',
    timeout: 'The server took too long to answer. Try again.',
    not_the_api:
      'The answer did not come from a logbook server. Check its address and your connection.'
  }
} as const;
