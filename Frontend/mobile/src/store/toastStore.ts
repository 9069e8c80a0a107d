import { create } from 'zustand';
import { problemText } from '@/i18n/problemText';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Replaces the toast on show. */
export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function showProblem(error: unknown): void {
  showToast(problemText(error), { tone: 'error' });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: undefined });
}
