import { getNetworkStateAsync, useNetworkState } from 'expo-network';

// Only "no network" counts as offline: the server may be on a home network with no internet.

export const useOnline = () => useNetworkState().isConnected !== false;

export const isOnline = async () =>
  (await getNetworkStateAsync()).isConnected !== false;
