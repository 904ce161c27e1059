import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { bestEffort } from '../domain/failures';
import type { AlertCaveat, AlertPermission } from '../platform/notifierPort';
import { onResume } from '../platform/onResume';
import { useServices } from './useServices';

interface AlertStatus {
  permission?: AlertPermission;
  caveat?: AlertCaveat | null;
}

/** Read without asking, and again on return from the system's settings. */
export function useAlertStatus(): AlertStatus {
  const { notifier } = useServices();
  const inFront = useIsFocused();
  const [status, setStatus] = useState<AlertStatus>({});
  useEffect(() => {
    // Only notices depend on it, and they stay as they were.
    const read = (): Promise<void> =>
      bestEffort(async () =>
        setStatus({
          permission: await notifier.permission(),
          caveat: await notifier.caveat(),
        }),
      );
    read();
    return onResume(read);
  }, [notifier, inFront]);
  return status;
}
