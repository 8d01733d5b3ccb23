import { buffers, eventChannel, type EventChannel } from 'redux-saga';

import {
  buildAuthenticationMessage,
  buildUpdatesUrl,
} from '../../api/liveUpdates';
import type { NetworkService } from '../../services/deviceServices';

export type SocketEvent =
  | { kind: 'message'; text: string }
  | { kind: 'close'; code: number | undefined };

/** Opens and authenticates the updates socket. Closing the channel closes the socket. */
export function openSocketChannel(
  network: NetworkService,
  apiUrl: string,
  accessToken: string,
): EventChannel<SocketEvent> {
  return eventChannel<SocketEvent>(emit => {
    const socket = network.openSocket(buildUpdatesUrl(apiUrl), {
      onOpen: () => socket.send(buildAuthenticationMessage(accessToken)),
      onMessage: text => emit({ kind: 'message', text }),
      onClose: code => emit({ kind: 'close', code }),
    });
    return () => socket.close();
  }, buffers.expanding());
}
