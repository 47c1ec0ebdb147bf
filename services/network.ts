import NetInfo from '@react-native-community/netinfo';
import type { Network } from './backend';

export const deviceNetwork: Network = {
  watch(onChange) {
    // By default NetInfo probes a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
