import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  kind: 'done' | 'neutral';
}

export const useToast = create<{ message: ToastMessage | null }>(() => ({
  message: null,
}));

/** Shows a passing message in place of the last. What the user must act on belongs in a Notice. */
export function showToast(
  text: string,
  kind: ToastMessage['kind'] = 'done',
): void {
  useToast.setState({ message: { text, kind } });
}

export function hideToast(): void {
  useToast.setState({ message: null });
}
