import { DeviceEventEmitter, NativeModules } from 'react-native';

import { openSocket } from './socket';

// React Native's own class, on the preset's mock of the native module.
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

function connectSocket() {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = openSocket('wss://api.example.com/live', listeners);
  const id = NativeModules.WebSocketModule.connect.mock.lastCall.at(-1);
  const emitEvent = (name, event) => DeviceEventEmitter.emit(name, { id, ...event });
  return { socket, id, emitEvent, ...listeners };
}

test('text can be sent from onOpen', () => {
  const { socket, id, emitEvent, onOpen } = connectSocket();
  onOpen.mockImplementation(() => socket.send('ping'));
  emitEvent('websocketOpen');
  expect(NativeModules.WebSocketModule.send).toHaveBeenCalledWith('ping', id);
});

test('a message is reported as text', () => {
  const { emitEvent, onMessage } = connectSocket();
  emitEvent('websocketMessage', { type: 'text', data: 'pong' });
  expect(onMessage.mock.calls).toEqual([['pong']]);
});

test("the server's close code is reported", () => {
  const { emitEvent, onClose } = connectSocket();
  emitEvent('websocketClosed', { code: 4401, reason: '' });
  expect(onClose.mock.calls).toEqual([[4401]]);
});

test('a connection that fails to open is reported as closed', () => {
  const { emitEvent, onClose } = connectSocket();
  emitEvent('websocketFailed', { message: 'Connection refused' });
  expect(onClose).toHaveBeenCalledTimes(1);
});
