import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { SystemSettingsButton } from '../../components/SystemSettingsButton';

export function AlertsOffBanner(): ReactElement {
  return (
    <Notice
      kind="warning"
      message="Notifications are turned off for this app, so it can't remind you. You can allow them in your device's settings."
    >
      <SystemSettingsButton />
    </Notice>
  );
}
