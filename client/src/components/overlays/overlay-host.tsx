import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { CrashBoundary } from "@/components/ui/crash-boundary";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useHasElapsed } from "@/shared/hooks/use-has-elapsed";
import { DialogOverlay } from "./dialog.overlay";
import { FixOverlay } from "./fix.overlay";
import { PaywallOverlay } from "./paywall.overlay";
import { SheetHost } from "./sheet-host";
import { ToastOverlay } from "./toast.overlay";

const TAP_GUARD_MS = 250;

/** Absorbs the second tap of a double tap, which would land on whatever the first one revealed. */
function TapGuard(): ReactNode {
  if (useHasElapsed(TAP_GUARD_MS)) return null;
  return <View testID="tap-guard" collapsable={false} className="absolute inset-0" />;
}

/** A layer is hidden from screen readers while another covers it. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      pointerEvents="box-none"
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}

/** Stacks the screens, one sheet, the Paywall, one dialog and one toast, in that order. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { sheet, closeSheet } = useAppStore("sheet", (state) => state);
  const fixWait = useAppStore("fixRequest", (state) => state.wait);
  const paywallReason = useAppStore("paywall", (state) => state.request);
  const dialog = useAppStore("dialog", (state) => state.request);
  const { toast, hideToast } = useAppStore("toast", (state) => state);
  const topOverlayName = dialog?.title ?? paywallReason ?? (fixWait ? "fix" : sheet?.name);

  // An earlier toast would cover the new overlay's controls.
  useEffect(() => {
    if (topOverlayName) hideToast();
  }, [topOverlayName, hideToast]);

  return (
    <>
      <Layer isCovered={topOverlayName !== undefined}>{children}</Layer>
      <Layer isCovered={dialog !== null || paywallReason !== null}>
        <CrashBoundary onReset={closeSheet}>
          {fixWait ? <FixOverlay {...fixWait} /> : sheet && <SheetHost sheet={sheet} />}
        </CrashBoundary>
      </Layer>
      <Layer isCovered={dialog !== null}>
        {paywallReason && <PaywallOverlay reason={paywallReason} />}
      </Layer>
      {dialog && <DialogOverlay {...dialog} />}
      {toast && <ToastOverlay toast={toast} />}
      <TapGuard key={topOverlayName} />
    </>
  );
}
