import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This screen stopped"
      message="Your waypoints are safe, and the rest of the app still works."
      className="bg-ground pb-10"
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

export function CrashBoundary(props: { onReset?(): void; children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashMessage} {...props} />;
}
