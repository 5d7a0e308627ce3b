import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export type NetworkMonitor = {
  /**
   * Calls `listener` with the current state, then on each network change and each
   * return to the foreground. Returns the function that unsubscribes.
   */
  addListener: (listener: (isOffline: boolean) => void) => () => void;
};

export const createNetworkMonitor = (): NetworkMonitor => ({
  addListener: listener => {
    // isConnected is null while unknown, and isInternetReachable can be false on a working network.
    const reportState = (state: NetInfoState): void =>
      listener(state.isConnected === false);

    const removeNetInfoListener = NetInfo.addEventListener(reportState);
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        NetInfo.refresh().then(reportState);
      }
    });
    return () => {
      removeNetInfoListener();
      appStateSubscription.remove();
    };
  },
});
