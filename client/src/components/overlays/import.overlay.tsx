import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import { useMemo, useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { ImportSummary } from "@/components/widgets/settings/import-summary";
import { KindPicker } from "@/components/widgets/waypoints/kind-picker";
import { formatCount } from "@/shared/domain/format/numbers";
import { planImport } from "@/shared/domain/gpx/plan-import";
import type { WaypointFile } from "@/shared/domain/gpx/read-waypoint-file";
import { exceedsFreeLimit, FREE_WAYPOINT_LIMIT } from "@/shared/domain/subscription/entitlement";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import type { WaypointKind } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { commitImport } from "@/shared/stores/actions/gpx.actions";
import { openPaywall } from "@/shared/stores/actions/subscription.actions";

interface ImportOverlayProps {
  fileName: string;
  file: WaypointFile;
}

export function ImportOverlay({ fileName, file }: ImportOverlayProps): ReactNode {
  const app = useApp();
  const { closeSheet } = app.stores.sheet.getState();
  const isPremium = useIsPremium();
  const [existing] = useState(app.stores.records.getState);
  const [fallbackKind, setFallbackKind] = useState<WaypointKind>("stand");
  const importing = useMutation({ mutationFn: () => commitImport(app, file, fallbackKind) });
  const { records, unmappedCount, notices } = useMemo(
    () => planImport(file, { existing, fallbackKind, now: new Date(app.services.clock.now()) }),
    [app, file, existing, fallbackKind],
  );
  const isEmpty = records.waypoints.length + records.trails.length === 0;
  const isOverLimit =
    !isPremium && exceedsFreeLimit(existing.waypoints.length, records.waypoints.length);

  function renderFooter(): ReactNode {
    if (isEmpty) return <Button label="Done" tone="secondary" onPress={closeSheet} />;
    if (!isOverLimit) {
      return <Button label="Import" isBusy={importing.isPending} onPress={importing.mutate} />;
    }
    return (
      <>
        <Notice
          icon={Lock}
          text={`This file would pass the free limit of ${FREE_WAYPOINT_LIMIT}, so nothing is added.`}
        />
        <Button label="See Premium" onPress={() => openPaywall(app, "import")} />
      </>
    );
  }

  return (
    <Sheet title="Import" subtitle={fileName} onClose={closeSheet} footer={renderFooter()}>
      <ImportSummary records={records} />
      {notices.map(({ text }) => (
        <Notice key={text} text={text} />
      ))}
      {unmappedCount > 0 && (
        <>
          <Text variant="quiet" className="pt-2 text-center">
            {`Pick a kind for ${formatCount(unmappedCount, "point")} with no matching symbol.`}
          </Text>
          <KindPicker value={fallbackKind} onChange={setFallbackKind} />
        </>
      )}
    </Sheet>
  );
}
