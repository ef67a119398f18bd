import { Onest_400Regular } from "@expo-google-fonts/onest/400Regular";
import { Onest_600SemiBold } from "@expo-google-fonts/onest/600SemiBold";
import { Unbounded_600SemiBold } from "@expo-google-fonts/unbounded/600SemiBold";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { DatabaseErrorScreen } from "@/components/screens/database-error.screen";
import { SearchPathRecorder } from "@/components/widgets/recovery/search-path-recorder";
import type { Services } from "@/shared/interfaces/services/services";
import { AppProvider } from "@/shared/providers/app.provider";
import { startApp } from "@/shared/stores/actions/lifecycle.actions";
import { createAppContext } from "@/shared/stores/app-context";
import { RootNavigator } from "./root.navigator";

const FONTS = { Onest_400Regular, Onest_600SemiBold, Unbounded_600SemiBold };
const RUN_ONCE = { staleTime: Infinity, structuralSharing: false };

/** Keeps the splash screen up until the fonts and the records have loaded. */
export function AppLoader({ services }: { services: Services }): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  const context = useQuery({
    ...RUN_ONCE,
    queryKey: ["appContext"],
    queryFn: () => createAppContext(services),
  });
  const app = context.data;
  const records = useQuery({
    ...RUN_ONCE,
    queryKey: ["records"],
    queryFn: app
      ? () =>
          app.stores.records
            .getState()
            .load()
            .then(() => null)
      : skipToken,
  });
  const failedQuery = [context, records].find((query) => query.isError);
  const areFontsSettled = hasFonts || fontError !== null;
  const isReady = areFontsSettled && (records.isSuccess || failedQuery !== undefined);

  useEffect(() => app && startApp(app), [app]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!areFontsSettled) return null;
  if (failedQuery)
    return <DatabaseErrorScreen error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (!app) return null;
  return (
    <AppProvider value={app}>
      <SearchPathRecorder />
      {/* Mounted under a cover, so that the map starts while the records are being read. */}
      <View aria-hidden={!isReady} collapsable={false} className="flex-1">
        <RootNavigator />
      </View>
      {!isReady && <View className="absolute inset-0 bg-ground" />}
    </AppProvider>
  );
}
