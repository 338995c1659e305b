import NetInfo from '@react-native-community/netinfo';

// By default, NetInfo polls a Google host on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus = {
  // isConnected is null while the state is unknown, which must not disable Sync.
  addListener: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
