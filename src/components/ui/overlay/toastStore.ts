import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '@/constants/theme';

import type { Action } from '../types';

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. */ tone?: Tone;
  action?: Action;
};

/** Held outside the toast library, whose state is lost when the `Modal` around it closes. */
export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

/** Replaces the current toast. It can be called outside React. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
