import NetInfo from "@react-native-community/netinfo";
import type { NetworkService } from "@/shared/interfaces/services/system";

export const networkService: NetworkService = {
  watchConnectivity(listener) {
    // The default reachability check sends requests to Google.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
