import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  tone: "success" | "error";
  action?: { label: string; onPress(): void };
}

export interface ToastState {
  toast: Toast | null;
  showSuccess(message: string, action?: Toast["action"]): void;
  showError(message: string): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showSuccess: (message, action) => set({ toast: { message, tone: "success", action } }),
    showError: (message) => set({ toast: { message, tone: "error" } }),
    hideToast: () => set({ toast: null }),
  }));
}
