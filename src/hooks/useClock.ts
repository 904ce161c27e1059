import { useSyncExternalStore } from 'react';
import { dayOf, type Day } from '../domain/days';
import { onResume } from '../platform/onResume';

const MINUTE_MS = 60_000;

/** Timers stop while the app is in the background, so a resume counts too. */
function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  };
  tick();
  const stopWatching = onResume(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

export function useToday(): Day {
  return useSyncExternalStore(onEachMinute, () => dayOf(Date.now()));
}

/** The start of the current minute. */
export function useMinute(): number {
  return useSyncExternalStore(
    onEachMinute,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}
