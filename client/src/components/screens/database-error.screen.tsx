import DatabaseIcon from "lucide-react-native/icons/database";
import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { NewerSchemaError } from "@/shared/db/migrations";

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): unknown;
}): ReactNode {
  const advice =
    error instanceof NewerSchemaError
      ? "A newer Spoorlight saved them, so update the app."
      : "Free some space or restart the phone, and don’t reinstall the app.";

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <EmptyState
        icon={DatabaseIcon}
        title="Can’t open your records"
        message={`Nothing has been deleted. ${advice}`}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}
