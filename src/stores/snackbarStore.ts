import { createStore } from 'zustand';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarState {
  message: { id: number; text: string; action?: SnackbarAction } | null;
  /** The height at the bottom of the screen that the snackbar must not cover. */
  reservedHeight: number;
  showMessage(text: string, action?: SnackbarAction): void;
  dismissMessage(): void;
  /** Returns the function that releases the space. */
  reserveBottomSpace(height: number): () => void;
}

export function createSnackbarStore() {
  let messageCount = 0;
  return createStore<SnackbarState>((set) => ({
    message: null,
    reservedHeight: 0,
    showMessage: (text, action) => set({ message: { id: ++messageCount, text, action } }),
    dismissMessage: () => set({ message: null }),
    reserveBottomSpace(height) {
      set({ reservedHeight: height });
      return () => set({ reservedHeight: 0 });
    },
  }));
}
