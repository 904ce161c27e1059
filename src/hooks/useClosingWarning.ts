import { useEffect } from 'react';
import { warnBeforeClosing } from '../platform/warnBeforeClosing';

/** For as long as closing the app would lose something. */
export function useClosingWarning(wouldLose: boolean): void {
  useEffect(() => (wouldLose ? warnBeforeClosing() : undefined), [wouldLose]);
}
