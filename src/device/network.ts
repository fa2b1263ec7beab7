import NetInfo from '@react-native-community/netinfo';

// A building's Wi-Fi may have no internet, so nothing is probed: the socket is the truth.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the phone leaves or joins a network. Returns a function that stops it. */
export function onNetworkChange(listener: (hasNetwork: boolean) => void) {
  let hadNetwork = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork !== hadNetwork) listener(hasNetwork);
    hadNetwork = hasNetwork;
  });
}
