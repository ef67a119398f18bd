import { createContext, use } from "react";
import type { AppContext } from "@/shared/stores/app-context";

export const AppProvider = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = use(AppProvider);
  if (!app) throw new Error("useApp was called outside AppProvider");
  return app;
}
