import { randomUUID } from 'expo-crypto';
import { Linking, Share } from 'react-native';

export interface SystemService {
  createId(): string;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export function createDeviceSystem(): SystemService {
  return {
    createId: randomUUID,
    async shareText(text) {
      await Share.share({ message: text });
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
