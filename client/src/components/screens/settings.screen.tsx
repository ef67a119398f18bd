import { useNavigation } from "@react-navigation/native";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { LinkRow } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { TileGroup } from "@/components/ui/tiles";
import { DataSections } from "@/components/widgets/settings/data-sections";
import { PreferenceSections } from "@/components/widgets/settings/preference-sections";
import { SubscriptionSection } from "@/components/widgets/settings/subscription-section";

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Settings">
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <SubscriptionSection />
        <PreferenceSections />
        <DataSections />
        <TileGroup className="mt-3">
          <LinkRow
            icon={ShieldCheck}
            title="About"
            detail="Privacy and credits"
            onPress={() => navigation.navigate("About")}
          />
        </TileGroup>
      </ScrollView>
    </Screen>
  );
}
