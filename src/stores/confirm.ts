import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** A verb that names what will happen, such as "Delete job". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Asks before going on. A question that a newer one replaces is answered with no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useQuestion.setState({ open: null });
      resolve(yes);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
