import { create } from 'zustand';

import type { Tone } from '@/constants/theme';

import type { IconSource } from '../types';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `danger` also makes the button red. */ tone?: Tone;
  icon?: IconSource;
};

type Confirmation = ConfirmOptions & { resolve: (isConfirmed: boolean) => void; answer?: boolean };

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  // A second request, such as a double tap, must not run its action too.
  if (useConfirmationStore.getState().confirmation) return Promise.resolve(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...options, resolve } }),
  );
}

/** Records `answer`, which closes the dialog. `settleConfirmation` delivers it. */
export function answerConfirmation(answer: boolean): void {
  useConfirmationStore.setState(({ confirmation }) => ({
    confirmation: confirmation && { answer, ...confirmation },
  }));
}

export function settleConfirmation(): void {
  const { confirmation } = useConfirmationStore.getState();
  if (confirmation?.answer === undefined) return;
  resetConfirmation();
  confirmation.resolve(confirmation.answer);
}

/** Closes an unanswered dialog at once, with the answer `false`. */
export function cancelConfirmation(): void {
  const { confirmation } = useConfirmationStore.getState();
  if (!confirmation || confirmation.answer !== undefined) return;
  resetConfirmation();
  confirmation.resolve(false);
}

export function resetConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

/** Returns a function that shows a dialog and resolves with the answer once the dialog has closed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return requestConfirmation;
}
