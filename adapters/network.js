import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /**
   * Reports the initial state and every change. An unknown state counts as online, so that a
   * request is attempted.
   *
   * @param {(isOnline: boolean) => void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribe(listener) {
    let needsInitialState = true;
    function reportState({ isConnected }) {
      needsInitialState = false;
      listener(isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync()
      .catch(() => ({ isConnected: undefined }))
      .then((state) => {
        if (needsInitialState) reportState(state);
      });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
