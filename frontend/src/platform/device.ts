import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

/** The model, its system and the app's version. Never the name that the owner gave the phone. */
export function describeDevice(): string {
  const words = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(' ');
  return [
    words(Device.manufacturer, Device.modelName),
    words(Device.osName, Device.osVersion),
    words(Platform.OS, Constants.expoConfig?.version),
  ]
    .filter(Boolean)
    .join(', ');
}
