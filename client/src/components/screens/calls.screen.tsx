import { SPECIES, type Species } from "@spoorlight/common/call-reference";
import AudioLines from "lucide-react-native/icons/audio-lines";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { TextTabs } from "@/components/ui/text-tabs";
import { TileList } from "@/components/ui/tile-list";
import { CallPlayer } from "@/components/widgets/calls/call-player";
import { CallRow } from "@/components/widgets/calls/call-row";
import { useCatalogSync } from "@/shared/api/hooks/use-catalog-sync";
import { isCallLocked, listCalls, SPECIES_LABELS } from "@/shared/domain/calls/library";
import { findById } from "@/shared/domain/records/records";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsPremium } from "@/shared/hooks/use-is-premium";

type SpeciesFilter = Species | "all";

const FILTER_OPTIONS: { value: SpeciesFilter; label: string }[] = [
  { value: "all", label: "All" },
  ...SPECIES.map((value) => ({ value, label: SPECIES_LABELS[value] })),
];

export function CallsScreen(): ReactNode {
  const sync = useCatalogSync();
  const isPremium = useIsPremium();
  const catalog = useAppStore("callCatalog", (state) => state.catalog);
  const cachedCalls = useAppStore("callDownloads", (state) => state.cachedCalls);
  const selectedCallId = useAppStore("player", (state) => state.call?.id);
  const [filter, setFilter] = useState<SpeciesFilter>("all");
  const calls = useMemo(() => listCalls(catalog, cachedCalls), [catalog, cachedCalls]);
  const selectedCall = findById(calls, selectedCallId);

  function renderEmptyState(): ReactNode {
    if (calls.length > 0) return <EmptyState icon={AudioLines} title="No calls in this group" />;
    if (sync.isFetching) return <EmptyState title="Loading the calls" />;
    return (
      <EmptyState icon={CloudOff} title="No calls yet" message="Connect once to load the library.">
        <Button label="Try again" onPress={sync.refetch} />
      </EmptyState>
    );
  }

  return (
    <Screen title="Calls">
      <View className="-mt-3">
        <TextTabs label="Species" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      <View className="flex-1 overflow-hidden">
        <TileList
          key={filter}
          items={calls.filter((call) => filter === "all" || call.species === filter)}
          emptyState={renderEmptyState()}
          renderItem={(call, className) => (
            <CallRow call={call} isPremium={isPremium} className={className} />
          )}
        />
      </View>
      {selectedCall && !isCallLocked(selectedCall, isPremium) && <CallPlayer call={selectedCall} />}
    </Screen>
  );
}
