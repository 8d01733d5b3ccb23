import axios from 'axios';

import type { NetworkService } from './deviceServices';

/** HTTP and WebSocket connections through the runtime's XMLHttpRequest and WebSocket. */
export const transport: Omit<NetworkService, 'subscribe'> = {
  httpAdapter: axios.getAdapter('xhr'),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    let isCloseRequested = false;
    // Android ignores a close during the handshake, and opens the socket anyway.
    socket.onopen = () =>
      isCloseRequested ? socket.close() : handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(String(event.data));
    socket.onclose = event => handlers.onClose(event.code);
    return {
      send: text => socket.send(text),
      close() {
        isCloseRequested = true;
        socket.close();
      },
    };
  },
};
