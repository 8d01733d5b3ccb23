/** The protocol of the server's /updates WebSocket, which OpenAPI does not describe. */

export const CLOSE_CODES = {
  unauthenticated: 4401,
  administrator: 4403,
  accessChanged: 4409,
} as const;

export interface CompanyUpdate {
  type: 'reconciliation_changed' | 'ledger_changed';
  companyId: string;
}

export type ServerMessage =
  { type: 'ready' } | { type: 'heartbeat' } | CompanyUpdate;

export function buildUpdatesUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/updates`;
}

/** The token goes in the first message, because a URL ends up in access logs. */
export function buildAuthenticationMessage(accessToken: string): string {
  return JSON.stringify({ type: 'authenticate', accessToken });
}
