import { DeviceEventEmitter } from 'react-native';

import { device } from './device';

interface Sent {
  method: string;
  url: string;
  headers: Record<string, string>;
  data?: { string?: string; base64?: string };
  responseType: 'text' | 'base64';
  timeout: number;
}

function deliver(id: number, { method, url, headers, data, responseType, timeout }: Sent) {
  const emit = (event: string, ...details: unknown[]) =>
    DeviceEventEmitter.emit(event, [id, ...details]);
  const body = data?.base64 ? Uint8Array.from(Buffer.from(data.base64, 'base64')) : data?.string;
  const { server } = device;

  setTimeout(() => {
    const answer = server.answer({ method, path: new URL(url).pathname, headers, body });
    if (!answer) {
      if (timeout > 0) setTimeout(() => emit('didCompleteNetworkResponse', 'late', true), timeout);
      return;
    }
    const encoding = responseType === 'base64' ? 'base64' : 'utf8';
    emit('didReceiveNetworkResponse', answer.status, {}, url);
    emit('didReceiveNetworkData', Buffer.from(answer.body).toString(encoding));
    emit('didCompleteNetworkResponse', '', false);
  });
}

let lastId = 0;

/** The native half of React Native's own XMLHttpRequest, wired to the in-memory server. */
export const sendRequestOn = {
  ios(sent: Sent, tellId: (id: number) => void) {
    tellId(++lastId);
    deliver(lastId, sent);
  },
  android(method, url, id, headers, data, responseType, _isIncremental, timeout) {
    deliver(id, { method, url, headers: Object.fromEntries(headers), data, responseType, timeout });
  },
};
