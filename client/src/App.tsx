import "./global.css";
import { Onest_400Regular } from "@expo-google-fonts/onest/400Regular";
import { Onest_600SemiBold } from "@expo-google-fonts/onest/600SemiBold";
import { Unbounded_600SemiBold } from "@expo-google-fonts/unbounded/600SemiBold";
import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DatabaseErrorScreen } from "@/components/screens/database-error.screen";
import { SearchPathRecorder } from "@/components/widgets/recovery/search-path-recorder";
import { RootNavigator } from "@/routers/root.navigator";
import type { Services } from "@/shared/interfaces/services/services";
import { AppProvider } from "@/shared/providers/app.provider";
import { startApp } from "@/shared/stores/actions/lifecycle.actions";
import { createAppContext } from "@/shared/stores/app-context";
import { colors } from "@/shared/theme";

void SplashScreen.preventAutoHideAsync();

// Requests fail at once without a signal, instead of pausing until one returns.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, gcTime: 0 },
  mutations: { networkMode: "always", gcTime: 0 },
} as const;

interface AppProps {
  services: Services;
}

function AppLoader({ services }: AppProps): ReactNode {
  const [hasFonts, fontError] = useFonts({
    Onest_400Regular,
    Onest_600SemiBold,
    Unbounded_600SemiBold,
  });
  const {
    data: app,
    error,
    refetch,
  } = useQuery({
    queryKey: ["appContext"],
    queryFn: () => createAppContext(services),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const isReady = (hasFonts || fontError !== null) && (app !== undefined || error !== null);

  useEffect(() => app && startApp(app), [app]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!app) return error && <DatabaseErrorScreen error={error} onRetry={refetch} />;
  return (
    <AppProvider value={app}>
      <SearchPathRecorder />
      <RootNavigator />
    </AppProvider>
  );
}

export function App({ services }: AppProps): ReactNode {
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
