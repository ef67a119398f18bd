import type { CallReference } from "@spoorlight/common/call-reference";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsScreenActive } from "@/shared/hooks/use-screen-resources";

/** Syncs the cached catalog each time the screen opens or the signal returns. */
export function useCatalogSync(): UseQueryResult<CallReference[]> {
  const syncCatalog = useAppStore("callCatalog", (state) => state.syncCatalog);
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const isScreenActive = useIsScreenActive();
  return useQuery({
    queryKey: ["callCatalog"],
    queryFn: syncCatalog,
    enabled: isOnline && isScreenActive,
  });
}
