import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { ListRow } from "@/components/ui/list-row";
import { StackScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { TileGroup } from "@/components/ui/tiles";
import { useApp } from "@/shared/providers/app.provider";

const SECTIONS = {
  Privacy: {
    "Your spots stay here":
      "No account and no analytics. Waypoints, trails and camera frames are never sent.",
    Weather:
      "A position rounded to about 1 km goes to our server and on to its weather source. We don’t store it.",
    Maps: "Mapbox sees which map tiles you load, and gets a billing ping with an install id, phone model and system version.",
    Calls: "Our server sends the clips that you play or download.",
  },
  Credits: {
    "Map data": "© Mapbox, © OpenStreetMap contributors, © Maxar.",
    "Weather and recordings": "Each is credited where it is shown.",
    "Sun, moon and compass":
      "SunCalc, and the World Magnetic Model by NOAA and the British Geological Survey.",
    "Type and icons": "Unbounded and Onest (SIL Open Font License), Lucide (ISC).",
  },
};

export function AboutScreen(): ReactNode {
  const { appVersion } = useApp().services.system;
  return (
    <StackScreen title="Spoorlight" subtitle={`Version ${appVersion}`}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-4">
        {Object.entries(SECTIONS).map(([sectionTitle, rows]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            <TileGroup>
              {Object.entries(rows).map(([title, detail]) => (
                <ListRow key={title} title={title} detail={detail} />
              ))}
            </TileGroup>
          </Section>
        ))}
      </ScrollView>
    </StackScreen>
  );
}
