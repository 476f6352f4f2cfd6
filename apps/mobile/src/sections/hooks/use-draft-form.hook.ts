import { useRef, useState } from 'react';
import * as z from 'zod';
import { explainFailure } from '@/components/ui/failure.utils';
import { explainIssue } from '@/lib/forms/input-rules';
import { useStored } from '@/lib/storage/stored-value';
import { remembered, type MemoryKey } from '../remembered';

const draftSchema = z.record(z.string(), z.unknown()).nullable().catch(null);

/** The fields of a form that the user has changed and not yet saved. */
export const draftAt = (key: MemoryKey) => remembered(key, draftSchema);

interface Options<Values, Parsed> {
  /** Names this draft. With another key, the form turns to that key's draft. */
  key: MemoryKey;
  /** What the fields hold until they are changed, as JSON values. */
  initial: Values;
  /** Checks the fields and turns them into what is saved. */
  rules: z.ZodType<Parsed>;
  save: (parsed: Parsed) => Promise<unknown>;
  /** Closes the form. It saves only once, however often it is submitted. */
  onSaved: () => void;
}

/** A form whose input outlives a failed save, a hidden section and a restart. */
export function useDraftForm<Values extends object, Parsed>({
  key,
  initial,
  rules,
  save,
  onSaved
}: Options<Values, Parsed>) {
  const stored = draftAt(key);
  const draft = useStored(stored);
  const [resumed, setResumed] = useState(draft !== null);
  const [submitted, setSubmitted] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // Shown while the form slides away, after its draft has gone.
  const [savedValues, setSavedValues] = useState<Values | null>(null);
  const isSaving = useRef(false);

  const [shownKey, setShownKey] = useState(key);
  if (key !== shownKey) {
    setShownKey(key);
    setResumed(draft !== null);
    setSubmitted(false);
    setFailure(null);
  }

  const values = savedValues ?? { ...initial, ...draft };
  const issues =
    (submitted && !savedValues && rules.safeParse(values).error?.issues) || [];

  /** The error of a field, or of a nested one such as `items.0.reps`. */
  function errorAt(path: string) {
    const issue = issues.find(candidate => candidate.path.join('.') === path);
    return issue && explainIssue(issue);
  }

  const change = (changes: Partial<Values>) =>
    stored.set({ ...stored.get(), ...changes });

  async function submit() {
    if (isSaving.current) return;
    const latest = { ...initial, ...stored.get() };
    const parsed = rules.safeParse(latest);
    setSubmitted(true);
    setFailure(null);
    if (!parsed.success) return;

    isSaving.current = true;
    try {
      await save(parsed.data);
    } catch (error) {
      isSaving.current = false;
      setFailure(explainFailure(error));
      return;
    }
    setSavedValues(latest);
    stored.clear();
    onSaved();
  }

  return {
    values,
    change,
    errorAt,
    hasErrors: issues.length > 0,
    /** The props of one field. */
    bind: <Name extends keyof Values & string>(name: Name) => ({
      value: values[name],
      onChange: (value: Values[Name]) =>
        change({ [name]: value } as unknown as Partial<Values>),
      error: errorAt(name)
    }),
    submit: () => void submit(),
    failure,
    /** Whether it opened on changes that were left unsaved earlier. */
    resumed,
    discard() {
      stored.clear();
      setResumed(false);
      setSubmitted(false);
    }
  };
}
