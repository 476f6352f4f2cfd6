import { foodDraftSchema, type FoodDraft } from '@logbook/core/ai';
import type { MemoryKey } from '@/sections/remembered';
import { estimateFood } from '../assistants';
import { AssistantButton } from './assistant-button';

interface Props {
  memoryKey: MemoryKey;
  /** Opens the draft in a form that shows `AiNotice`. */
  onAnswer: (draft: FoodDraft) => void;
}

export function FoodEstimate(props: Props) {
  return (
    <AssistantButton
      assistant="food"
      ask={estimateFood}
      answerSchema={foodDraftSchema}
      {...props}
    />
  );
}
