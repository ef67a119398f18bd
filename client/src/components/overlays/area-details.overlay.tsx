import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { TextField } from "@/components/ui/text-field";
import { MAP_TYPE_LABELS } from "@/components/widgets/map/map-types";
import { AreaEstimate } from "@/components/widgets/offline/area-estimate";
import { clamp } from "@/shared/domain/math";
import { MAX_AREA_ZOOM, MIN_AREA_ZOOM } from "@/shared/domain/offline/tile-count";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { MAX_AREA_NAME_LENGTH, type OfflineAreaRequest } from "@/shared/interfaces/offline-area";
import { useApp } from "@/shared/providers/app.provider";
import { addArea } from "@/shared/stores/actions/offline.actions";

interface AreaDetailsOverlayProps {
  request: OfflineAreaRequest;
  onChange(fields: Partial<OfflineAreaRequest>): void;
  onClose(): void;
  onQueued(): void;
}

export function AreaDetailsOverlay(props: AreaDetailsOverlayProps): ReactNode {
  const { request, onChange, onClose, onQueued } = props;
  const { name, minZoom, maxZoom } = request;
  const app = useApp();
  const defaultName = useAppStore("offlineAreas", ({ areas }) => `Area ${areas.length + 1}`);
  const adding = useMutation({
    mutationFn: () => addArea(app, { ...request, name: name.trim() || defaultName }),
    onSuccess: (isQueued) => isQueued && onQueued(),
  });

  return (
    <Sheet
      title="Save this area"
      subtitle={`${MAP_TYPE_LABELS[request.mapType]} map`}
      onClose={onClose}
      footer={
        <AreaEstimate request={request} onLowerZoom={(zoom) => onChange({ maxZoom: zoom })}>
          <Button
            label="Download"
            isBusy={adding.isPending || adding.data}
            onPress={adding.mutate}
          />
        </AreaEstimate>
      }
    >
      <Stepper
        label="widest view"
        valueText={`Zoom ${minZoom}`}
        decreaseLabel="Lower the widest zoom"
        increaseLabel="Raise the widest zoom"
        onStep={(direction) =>
          onChange({ minZoom: clamp(minZoom + direction, MIN_AREA_ZOOM, maxZoom) })
        }
      />
      <Stepper
        label="closest detail"
        valueText={`Zoom ${maxZoom}`}
        decreaseLabel="Lower the closest zoom"
        increaseLabel="Raise the closest zoom"
        onStep={(direction) =>
          onChange({ maxZoom: clamp(maxZoom + direction, minZoom, MAX_AREA_ZOOM) })
        }
      />
      <TextField
        label="Area name"
        placeholder={`Name: ${defaultName}`}
        value={name}
        onChange={(value) => onChange({ name: value })}
        maxLength={MAX_AREA_NAME_LENGTH}
        isInSheet
      />
    </Sheet>
  );
}
