import { AccessibilityInfo, Platform } from 'react-native';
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

/** Replaces the current toast. It can be called outside React. */
export function showToast(toast: ToastOptions): void {
  const needsAttention =
    Boolean(toast.action) || toast.tone === 'danger' || toast.tone === 'warning';
  const expiresAt = Date.now() + (needsAttention ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS);
  useToastStore.setState({ toast: { ...toast, expiresAt } });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
