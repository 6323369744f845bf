import { configure, fetch } from "@react-native-community/netinfo";

/** What the system says of its connection. Nothing is sent to find out. */
export async function isOffline(): Promise<boolean> {
  // Left alone, NetInfo polls a web address to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return (await fetch()).isConnected === false;
}
