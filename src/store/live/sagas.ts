import { createAction } from '@reduxjs/toolkit';
import { call, delay, put, race, take, throttle } from 'redux-saga/effects';

import { CLOSE_CODES, type ServerMessage } from '../../api/liveUpdates';
import { selectIsDeviceConnected } from '../connectivity/selectors';
import {
  deviceConnectionChanged,
  reloadRequested,
  serverReachabilityChanged,
} from '../connectivity/slice';
import { selectActiveContext } from '../context/selectors';
import { companiesRequested } from '../context/slice';
import {
  awaitResult,
  getApi,
  getServices,
  selectState,
  type Saga,
} from '../effects';
import { selectIsInForeground } from '../lifecycle/selectors';
import { appBackgrounded, appForegrounded } from '../lifecycle/slice';
import { queriesInvalidated } from '../queries/slice';
import { RECONCILIATION_QUERY_NAMES } from '../reconciliations/queries';
import type { RootState } from '../rootReducer';
import { openSocketChannel, type SocketEvent } from './socketChannel';

/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Limits a burst of updates to one reload per interval. */
const RELOAD_INTERVAL_MS = 500;

const CONNECTION_CONDITION_ACTIONS = [
  appBackgrounded.type,
  appForegrounded.type,
  deviceConnectionChanged.type,
];

const ledgerUpdated = createAction('live/ledgerUpdated');
const reconciliationUpdated = createAction('live/reconciliationUpdated');

interface ConnectionOutcome {
  wasReady: boolean;
  closeCode?: number;
}

function selectShouldConnect(state: RootState): boolean {
  return selectIsInForeground(state) && selectIsDeviceConnected(state);
}

function* handleMessage(message: ServerMessage): Saga {
  if (message.type === 'ready') {
    // The server does not replay the updates that it published before this connection.
    yield put(serverReachabilityChanged(true));
    yield put(reloadRequested());
  } else if ('companyId' in message) {
    const isLedgerChange = message.type === 'ledger_changed';
    if (isLedgerChange) {
      yield put(companiesRequested());
    }
    if (
      message.companyId === (yield* selectState(selectActiveContext))?.companyId
    ) {
      yield put(isLedgerChange ? ledgerUpdated() : reconciliationUpdated());
    }
  }
}

/** Handles one connection's messages until it closes or exceeds the idle timeout. */
function* runConnection(): Saga<ConnectionOutcome> {
  const api = yield* getApi();
  const { network } = yield* getServices();
  const accessToken = yield* awaitResult(api.getAccessToken());
  const events = openSocketChannel(network, api.apiUrl, accessToken);
  let wasReady = false;
  try {
    while (true) {
      const { event }: { event?: SocketEvent } = yield race({
        event: take(events),
        timeout: delay(IDLE_TIMEOUT_MS),
      });
      if (event?.kind !== 'message') {
        const closeCode = event?.code;
        if (
          closeCode === CLOSE_CODES.unauthenticated ||
          closeCode === CLOSE_CODES.accessChanged
        ) {
          // The next connection refreshes the session, which updates the user or signs them out.
          api.discardAccessToken(accessToken);
        }
        return { wasReady, closeCode };
      }
      const message: ServerMessage = JSON.parse(event.text);
      wasReady ||= message.type === 'ready';
      yield* handleMessage(message);
    }
  } finally {
    events.close();
  }
}

/** Reconnects with exponential backoff. Returns when the server refuses the user's role. */
function* maintainConnection(): Saga {
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  while (true) {
    let outcome: ConnectionOutcome = { wasReady: false };
    try {
      outcome = yield* runConnection();
    } catch {
      // A failed token refresh or a malformed message is retried like a dropped connection.
    }
    if (outcome.closeCode === CLOSE_CODES.administrator) {
      return;
    }
    if (outcome.wasReady) {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    }
    // The jitter spreads the reconnections of all devices after a server restart.
    yield delay(reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }
}

/** Keeps the updates socket open while the app is in the foreground and on a network. */
export function* watchLiveUpdates(): Saga {
  yield throttle(RELOAD_INTERVAL_MS, ledgerUpdated.type, function* () {
    yield put(queriesInvalidated());
  });
  yield throttle(RELOAD_INTERVAL_MS, reconciliationUpdated.type, function* () {
    yield put(queriesInvalidated(RECONCILIATION_QUERY_NAMES));
  });
  while (true) {
    const conditionChange = take(CONNECTION_CONDITION_ACTIONS);
    if (yield* selectState(selectShouldConnect)) {
      const winner: object = yield race({
        refusal: call(maintainConnection),
        conditionChange,
      });
      if ('refusal' in winner) {
        return;
      }
    } else {
      yield conditionChange;
    }
  }
}
