import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useAppStore } from "@/shared/hooks/use-app-store";

/** Says that the compass is missing or poor. `unavailableText` says what to do without one. */
export function CompassNotice({ unavailableText }: { unavailableText: string }): ReactNode {
  const isUnavailable = useAppStore("compass", (state) => state.isUnavailable);
  const isUnreliable = useAppStore("compass", (state) => state.heading?.isReliable === false);

  if (isUnavailable) return <Notice text={`No compass. ${unavailableText}`} />;
  if (!isUnreliable) return null;
  return <Notice text="The compass is unsure. Move from metal and wave the phone in a figure 8." />;
}
