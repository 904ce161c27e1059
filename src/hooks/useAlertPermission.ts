import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AlertPermission } from '../platform/notifierPort';
import { onResume } from '../platform/onResume';
import { useServices } from './useServices';

/** Reads the permission without asking for it. Null until it is known. */
export function useAlertPermission(): AlertPermission | null {
  const { notifier } = useServices();
  const inFront = useIsFocused();
  const [permission, setPermission] = useState<AlertPermission | null>(null);
  useEffect(() => {
    const read = (): void => {
      notifier.permission().then(setPermission, () => setPermission(null));
    };
    read();
    return onResume(read);
  }, [notifier, inFront]);
  return permission;
}
