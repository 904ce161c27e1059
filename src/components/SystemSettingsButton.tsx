import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { openSystemSettings } from '../platform/systemSettings';
import { SubmitButton } from './form/SubmitButton';

/** Leads to where a refused permission can be granted. */
export function SystemSettingsButton(): ReactElement {
  const open = useAction(openSystemSettings, "Settings didn't open");
  return (
    <SubmitButton action={open} label="Open Settings" variant="secondary" />
  );
}
