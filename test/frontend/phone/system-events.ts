import { AppState, DeviceEventEmitter, Linking } from 'react-native';

/** React Native's own mocks of these two forget their listeners. */
export function connectSystemEvents(): void {
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => DeviceEventEmitter.addListener('state', listener);
  Linking.addEventListener = (_, listener) => DeviceEventEmitter.addListener('url', listener);
}

export const moveApp = (state: 'active' | 'background') => DeviceEventEmitter.emit('state', state);

export const sendLink = (url: string) => DeviceEventEmitter.emit('url', { url });
