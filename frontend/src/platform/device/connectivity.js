import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './serverAddress';

/** A phone gives its first hint a moment after the start. */
export const startsConnected = true;

/** Tells what the system believes about the network, which can be wrong either way. */
export function onConnectivityHint(handler) {
  // Left alone, the library asks Google whether the internet is there. The app asks its own server.
  NetInfo.configure({ reachabilityUrl: `${serverAddress.get()}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
}
