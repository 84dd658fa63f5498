import Constants from 'expo-constants';
import * as Device from 'expo-device';

export function getAppVersionLabel(): string {
  return `Whichdoor ${Constants.expoConfig?.version}`;
}

export function getDiagnosticsText(): string {
  const system = [Device.osName, Device.osVersion].filter(Boolean).join(' ');
  const device = [Device.modelName, system].filter(Boolean).join(', ');
  return `App: ${getAppVersionLabel()}\nDevice: ${device}`;
}
