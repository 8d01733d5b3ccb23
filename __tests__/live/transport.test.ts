import { transport } from '../../src/services/transport';

// Jest has no XMLHttpRequest, which the HTTP adapter requires on import.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

/** Like Android's socket, it ignores `close` until the handshake has finished. */
function installSocketStandIn() {
  const socket = {
    isOpen: false,
    onopen: () => {},
    close() {
      this.isOpen = false;
    },
    finishHandshake() {
      this.isOpen = true;
      this.onopen();
    },
  };
  global.WebSocket = jest.fn(() => socket);
  return socket;
}

test('a socket closed during its handshake does not stay open', () => {
  const nativeSocket = installSocketStandIn();
  const socket = transport.openSocket('wss://tieout.test/updates', {
    onOpen: jest.fn(),
  });

  socket.close();
  nativeSocket.finishHandshake();

  expect(nativeSocket.isOpen).toBe(false);
});
