import "./global.css";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppLoader } from "@/routers/app-loader";
import type { Services } from "@/shared/interfaces/services/services";
import { colors } from "@/shared/theme";

void SplashScreen.preventAutoHideAsync();

// Requests fail at once without a signal, instead of pausing until one returns.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, gcTime: 0 },
  mutations: { networkMode: "always", gcTime: 0 },
} as const;

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <AppLoader services={services} />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
