const LOCK_TIMEOUT_MS = 60_000;
/** Allows for the corrections of network time synchronization. */
const CLOCK_DRIFT_TOLERANCE_MS = 1_000;

declare const performance: { now(): number };

/** The user can change the wall clock, and the monotonic clock stops while the device sleeps. */
interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** A wall clock that was set backwards counts as elapsed, because the real duration is unknown. */
export function hasLockTimeoutElapsed(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const wallDurationMs = end.wallMs - start.wallMs;
  const monotonicDurationMs = end.monotonicMs - start.monotonicMs;
  const isClockSetBackwards =
    wallDurationMs < monotonicDurationMs - CLOCK_DRIFT_TOLERANCE_MS;
  return isClockSetBackwards || wallDurationMs >= LOCK_TIMEOUT_MS;
}
