import type { Position } from '@rugiada/contract';
import * as Location from 'expo-location';

export interface LocationAdapter {
  /** Resolves with true when foreground access is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects when location services are off. It can stay pending while there is no fix. */
  getPosition(): Promise<Position>;
}

export const locationAdapter: LocationAdapter = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    // Balanced accuracy relies on Wi-Fi and cell towers, which a field may not have.
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
