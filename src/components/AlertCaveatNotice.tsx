import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { useAlertStatus } from '../hooks/useAlertStatus';
import { SubmitButton } from './form/SubmitButton';
import { Notice } from './Notice';

/** What this device does to alerts, with the way to mend that if there is one. */
export function AlertCaveatNotice(): ReactElement {
  const { caveat } = useAlertStatus();
  const mend = useAction(async () => caveat?.mend?.(), "Settings didn't open");
  return (
    <Notice message={caveat?.message}>
      {caveat?.mend && (
        <SubmitButton action={mend} label="Open Settings" variant="secondary" />
      )}
    </Notice>
  );
}
