import { EventEmitter } from 'node:events';

export const fakeSocket = Object.assign(new EventEmitter().setMaxListeners(0), {
  connected: false,
  /** Answers client messages: `fakeSocket.emitWithAck.mockResolvedValue({ reply })`. */
  emitWithAck: jest.fn(async () => ({ reply: null })),
  timeout: () => fakeSocket,
  connect() {
    fakeSocket.connected = true;
    fakeSocket.emit('connect');
  },
  disconnect() {
    fakeSocket.connected = false;
  },
});
