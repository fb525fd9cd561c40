import NetInfo from '@react-native-community/netinfo';

// Left on, it polls a Google address. Our own API tells us what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
