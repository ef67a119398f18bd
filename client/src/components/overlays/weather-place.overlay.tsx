import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo, type ReactNode } from "react";
import { shallow } from "zustand/shallow";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TileGroup } from "@/components/ui/tiles";
import { KindIcon } from "@/components/widgets/waypoints/kind-icon";
import { sortByDistance } from "@/shared/domain/geo/geodesy";
import { getWaypointTitle } from "@/shared/domain/waypoints/kinds";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useWaypointsOfKind } from "@/shared/hooks/use-records";
import type { WeatherPlaceChoice } from "@/shared/interfaces/preferences";
import { useApp } from "@/shared/providers/app.provider";
import { colors } from "@/shared/theme";

const MAX_LISTED_STANDS = 30;

interface PlaceRowProps {
  choice: WeatherPlaceChoice;
  title: string;
  detail?: string;
  leading: ReactNode;
}

function PlaceRow({ choice, ...row }: PlaceRowProps): ReactNode {
  const { preferences, mapView, sheet, location, fixRequest } = useApp().stores;
  const isSelected = useAppStore("preferences", (state) => shallow(state.weatherPlace, choice));

  function selectPlace(): void {
    preferences.setState({ weatherPlace: choice });
    if (choice.type === "map") preferences.setState({ mapCamera: mapView.getState().camera });
    mapView.setState({ scentStandId: choice.type === "stand" ? choice.waypointId : null });
    sheet.getState().closeSheet();
    // The fix sheet asks for the permission, or says why there is no position.
    if (choice.type === "here" && !location.getState().lastFix)
      void fixRequest.getState().requestFix();
  }

  return (
    <ListRow
      trailing={isSelected && <Check color={colors.accent} />}
      isHighlighted={isSelected}
      onPress={selectPlace}
      {...row}
    />
  );
}

export function WeatherPlaceOverlay(): ReactNode {
  const closeSheet = useAppStore("sheet", (state) => state.closeSheet);
  const mapCenter = useAppStore("mapView", (state) => state.camera.center);
  const { formatPosition } = useFormatter();
  const stands = useWaypointsOfKind("stand");
  const nearestStands = useMemo(
    () => sortByDistance(stands, mapCenter).slice(0, MAX_LISTED_STANDS),
    [stands, mapCenter],
  );

  return (
    <Sheet title="Weather for" onClose={closeSheet}>
      <TileGroup>
        <PlaceRow
          choice={{ type: "here" }}
          title="My location"
          leading={<LocateFixed size={28} color={colors.wind} />}
        />
        <PlaceRow
          choice={{ type: "map" }}
          title="Map centre"
          detail={formatPosition(mapCenter)}
          leading={<MapIcon size={28} color={colors.quiet} />}
        />
        {nearestStands.map((stand) => (
          <PlaceRow
            key={stand.id}
            choice={{ type: "stand", waypointId: stand.id }}
            title={getWaypointTitle(stand)}
            detail={formatPosition(stand)}
            leading={<KindIcon kind="stand" />}
          />
        ))}
      </TileGroup>
      {stands.length > MAX_LISTED_STANDS && (
        <Text variant="detail" className="text-center">
          {`These are the ${MAX_LISTED_STANDS} stands nearest the map’s centre.`}
        </Text>
      )}
    </Sheet>
  );
}
