import type { CallReference } from "@spoorlight/common/call-reference";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RoundButton } from "@/components/ui/round-button";
import {
  findCachedCall,
  formatClipTime,
  isCallLocked,
  SPECIES_LABELS,
} from "@/shared/domain/calls/library";
import { joinDetails } from "@/shared/domain/format/text";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useApp } from "@/shared/providers/app.provider";
import { downloadCall, openCall, removeDownload } from "@/shared/stores/actions/call.actions";
import { colors } from "@/shared/theme";
import { SpeciesIcon } from "./species-icon";

interface CallRowProps {
  call: CallReference;
  isPremium: boolean;
  className: string;
}

export function CallRow({ call, isPremium, className }: CallRowProps): ReactNode {
  const app = useApp();
  const isLocked = isCallLocked(call, isPremium);
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const isSelected = useAppStore("player", (state) => state.call?.id === call.id);
  const progress = useAppStore("callDownloads", (state) => state.progressByCallId[call.id]);
  const isDownloaded = useAppStore(
    "callDownloads",
    (state) => findCachedCall(state.cachedCalls, call.id) !== undefined,
  );
  const speciesLabel = SPECIES_LABELS[call.species];

  function renderAction(): ReactNode {
    const name = `${speciesLabel} ${call.title}`;
    if (progress !== undefined) {
      return (
        <View className="w-16 px-3">
          <ProgressBar label={`Downloading ${name}`} fraction={progress} />
        </View>
      );
    }
    if (isLocked) {
      return (
        <RoundButton
          label={`Unlock ${name}`}
          tone="plain"
          icon={Lock}
          onPress={() => openCall(app, call)}
        />
      );
    }
    return isDownloaded ? (
      <RoundButton
        label={`Remove download of ${name}`}
        tone="plain"
        icon={DownloadedIcon}
        onPress={() => removeDownload(app, call)}
      />
    ) : (
      <RoundButton
        label={`Download ${name}`}
        tone="plain"
        icon={Download}
        isDisabled={!isOnline}
        onPress={() => downloadCall(app, call)}
      />
    );
  }

  const facts = joinDetails(speciesLabel, call.callType, formatClipTime(call.durationSec));
  return (
    <ListRow
      title={call.title}
      detail={isOnline || isDownloaded || isLocked ? facts : `${facts}\nNot downloaded`}
      leading={
        <SpeciesIcon
          species={call.species}
          size={30}
          color={isSelected ? colors.accent : colors.quiet}
        />
      }
      action={renderAction()}
      isHighlighted={isSelected}
      onPress={() => openCall(app, call)}
      className={className}
    />
  );
}

function DownloadedIcon(): ReactNode {
  return <CircleCheck size={26} color={colors.good} />;
}
