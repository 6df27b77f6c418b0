import { createContext, use } from 'react';

export const SelectionFeedbackContext = createContext<() => void>(() => undefined);

/** Returns the haptic that controls play when their value changes. */
export function useSelectionFeedback(): () => void {
  return use(SelectionFeedbackContext);
}
