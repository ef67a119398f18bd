import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsScreenActive } from "@/shared/hooks/use-screen-resources";
import type { CameraAccess } from "@/shared/interfaces/services/camera";
import { useApp } from "@/shared/providers/app.provider";

const RECHECK_INTERVAL_MS = 1000;

/** Rechecks on return to the screen and while denied, since only the system settings change it. */
export function useCameraAccess(): { access: CameraAccess | undefined; requestAccess(): void } {
  const { camera } = useApp().services;
  const { data: access, refetch } = useQuery({
    queryKey: ["cameraAccess"],
    queryFn: () => camera.getAccess(),
    enabled: useIsScreenActive(),
    refetchInterval: ({ state }) => (state.data === "granted" ? false : RECHECK_INTERVAL_MS),
  });
  const { mutate } = useMutation({
    mutationFn: () => camera.requestAccess(),
    onSettled: () => refetch(),
  });
  return { access, requestAccess: () => mutate() };
}
