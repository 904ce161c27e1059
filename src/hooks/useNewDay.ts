import { useEffect, useEffectEvent, useRef } from 'react';
import { useToday } from './useClock';

/** Calls back when the date changes under an open screen, as it does overnight. */
export function useNewDay(listener: () => void): void {
  const today = useToday();
  const seen = useRef(today);
  const notify = useEffectEvent(listener);
  useEffect(() => {
    if (seen.current !== today) {
      seen.current = today;
      notify();
    }
  }, [today]);
}
