import { createContext, use } from 'react';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows `message` briefly, above any screen. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast must be called inside ToastContext');
  return showToast;
}
