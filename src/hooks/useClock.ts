import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { dayOf, type Day } from '../domain/days';
import { onResume } from '../platform/onResume';

/** Timers stop while the app is in the background, so a resume counts too. */
function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(
      tick,
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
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
    () => Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute,
  );
}
