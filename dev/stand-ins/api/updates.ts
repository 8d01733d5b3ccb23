import {
  CLOSE_CODES,
  type CompanyUpdate,
  type ServerMessage,
} from '../../../src/api/liveUpdates';
import type { Schemas } from '../../../src/api/types';
import type {
  Socket,
  SocketHandlers,
} from '../../../src/services/deviceServices';
import type { Accounts } from './accounts';

const ABNORMAL_CLOSURE = 1006;

interface Connection {
  url: string;
  handlers: SocketHandlers;
  user?: Schemas['UserProfile'];
}

/** The server's side of the /updates WebSocket. */
export class UpdatesEndpoint {
  readonly connections = new Set<Connection>();
  attemptCount = 0;

  constructor(
    private readonly accounts: Accounts,
    private readonly isReachable: () => boolean,
  ) {}

  openSocket(url: string, handlers: SocketHandlers): Socket {
    const connection: Connection = { url, handlers };
    this.attemptCount += 1;
    this.connections.add(connection);
    Promise.resolve().then(() =>
      this.isReachable()
        ? handlers.onOpen()
        : this.close(connection, ABNORMAL_CLOSURE),
    );
    return {
      send: text => this.authenticate(connection, JSON.parse(text).accessToken),
      close: () => this.connections.delete(connection),
    };
  }

  /** Sends `update` to the users who have access to its company. */
  publish(update: CompanyUpdate): void {
    [...this.connections]
      .filter(({ user }) => user?.companyIds.includes(update.companyId))
      .forEach(connection => this.send(connection, update));
  }

  closeAll(code: number = ABNORMAL_CLOSURE): void {
    [...this.connections].forEach(connection => this.close(connection, code));
  }

  private authenticate(connection: Connection, accessToken: string): void {
    try {
      connection.user = this.accounts.authenticate(accessToken);
    } catch {
      this.close(connection, CLOSE_CODES.unauthenticated);
      return;
    }
    if (connection.user.role === 'admin') {
      this.close(connection, CLOSE_CODES.administrator);
    } else {
      this.send(connection, { type: 'ready' });
    }
  }

  private send(connection: Connection, message: ServerMessage): void {
    connection.handlers.onMessage(JSON.stringify(message));
  }

  private close(connection: Connection, code: number): void {
    this.connections.delete(connection);
    connection.handlers.onClose(code);
  }
}
