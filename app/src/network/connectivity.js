import NetInfo from "@react-native-community/netinfo";

// Left on, the library would keep calling a Google address to see whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(handler) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) handler();
    wasConnected = isConnected;
  });
}
