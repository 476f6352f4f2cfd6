import { noteField } from '@logbook/core/fields';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import * as z from 'zod';
import { explainIssue } from '@/lib/forms/input-rules';
import { useRemembered, type MemoryKey } from '@/sections/remembered';
import { explainAiFailure } from '../assistants';

const textSchema = z.string().catch('');
const textRules = noteField.min(1);

/**
 * Text for an assistant, which is kept whatever goes wrong. An answer that
 * arrives after its screen or sheet has closed is dropped, and the text stays.
 */
export function useTypedQuestion<Answer>(
  key: MemoryKey,
  ask: (text: string) => Promise<Answer | null>,
  onAnswer: (answer: Answer, text: string) => void
) {
  const [text, setText] = useRemembered(key, textSchema);
  const [invalid, setInvalid] = useState<string>();
  const isAsking = useRef(false);
  const asking = useMutation({
    mutationFn: ask,
    networkMode: 'always',
    onSettled: () => (isAsking.current = false)
  });

  function send() {
    const { data: typed, error } = textRules.safeParse(text);
    setInvalid(error?.issues.map(issue => explainIssue(issue))[0]);
    if (typed === undefined || isAsking.current) return;
    isAsking.current = true;
    asking.mutate(typed, {
      onSuccess: answer => answer !== null && onAnswer(answer, typed)
    });
  }

  return {
    field: {
      value: text,
      error: invalid,
      onChange(changed: string) {
        setText(changed);
        setInvalid(undefined);
      }
    },
    send,
    isWaiting: asking.isPending,
    failure: asking.error && explainAiFailure(asking.error)
  };
}
