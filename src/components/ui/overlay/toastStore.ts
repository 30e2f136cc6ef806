import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '@/constants/theme';

import type { Action } from '../types';

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. */ tone?: Tone;
  action?: Action;
};

export type ActiveToast = ToastOptions & { expiresAt: number };

const SHORT_VISIBILITY_MS = 3500;
const LONG_VISIBILITY_MS = 7000;

/** Held outside the toast library, whose state is lost when the `Modal` around it closes. */
export const useToastStore = create<{ toast: ActiveToast | null }>(() => ({ toast: null }));

function needsAttention({ action, tone }: ToastOptions): boolean {
  return Boolean(action) || tone === 'danger' || tone === 'warning';
}

/** Replaces the current toast. It can be called outside React. */
export function showToast(toast: ToastOptions): void {
  const expiresAt = Date.now() + (needsAttention(toast) ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS);
  useToastStore.setState({ toast: { ...toast, expiresAt } });
  // Neither platform reads out a view because it has the `alert` role.
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Hides a toast that only confirms an earlier action. */
export function hideSuccessToast(): void {
  const { toast } = useToastStore.getState();
  if (toast && !needsAttention(toast)) hideToast();
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
