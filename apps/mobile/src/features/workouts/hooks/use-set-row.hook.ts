import { useState } from 'react';
import { Keyboard } from 'react-native';
import { reportFailure } from '@/components/ui/failure.utils';
import { useOnce } from '@/components/ui/use-once.hook';
import { RecordGoneError } from '@/db/record-editor';
import { useLogbook } from '@/db/use-logbook.hook';
import { explainIssue } from '@/lib/forms/input-rules';
import { buzz } from '@/lib/platform/haptics';
import { usePreferences } from '@/lib/storage/preferences.store';
import { useStored } from '@/lib/storage/stored-value';
import type { EffortField } from '../effort-input';
import { restClock } from '../rest.clock';
import { draftOf, readRow, typeInto } from '../typed-sets.store';
import { tickSet, untickSet } from '../workout.actions';
import type { LoggedSet } from '../workout.utils';

/** One row of the running workout. Its texts are stored on leaving a field, and by the tick. */
export function useSetRow(set: LoggedSet) {
  const { write } = useLogbook();
  const { weightUnit: unit } = usePreferences();
  const [isTyping, setIsTyping] = useState(false);
  const { id, sessionId } = set;
  const { texts, issues } = readRow(set, unit, useStored(draftOf(id)));

  function errorOf(field: EffortField) {
    const issue = issues.find(({ path }) => path[0] === field);
    return issue && !isTyping ? explainIssue(issue) : undefined;
  }

  function storeTyped() {
    setIsTyping(false);
    const { effort, isEdited } = readRow(set, unit);
    if (effort && isEdited)
      write(tx => tx.update('SetLog', id, effort)).catch(error => {
        // Removing a row takes the focus from its field too.
        if (!(error instanceof RecordGoneError)) reportFailure(error);
      });
  }

  const toggle = useOnce(async () => {
    setIsTyping(false);
    if (set.done) {
      await write(tx => untickSet(tx, id));
      if (restClock.run.get()?.plan.setId === id) restClock.stop();
      return;
    }
    const { effort } = readRow(set, unit);
    if (!effort) return;
    Keyboard.dismiss();
    await write(tx => tickSet(tx, id, effort));
    buzz('tick');
    restClock.start({ sessionId, setId: id });
  });

  return {
    toggle,
    errorOf,
    bind: (field: EffortField) => ({
      value: texts[field],
      error: errorOf(field),
      onChange(text: string) {
        setIsTyping(true);
        typeInto(id, { [field]: text }, unit);
      },
      onBlur: storeTyped
    })
  };
}
