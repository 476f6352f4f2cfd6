import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the other, where "Cancel" would mislead. */
  refusal?: string;
  /** False where going ahead destroys nothing. */
  destructive?: boolean;
}

export const useQuestion = create<{
  open: (Question & { answer: (yes: boolean) => void }) | null;
}>(() => ({ open: null }));

/** Answers an open question with no. */
export const dropQuestion = () => useQuestion.getState().open?.answer(false);

/** Asks before something that cannot be undone. Resolves to whether to go ahead. */
export const askFirst = (question: Question) =>
  new Promise<boolean>(resolve => {
    dropQuestion();
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: null });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
