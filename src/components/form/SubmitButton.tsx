import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { Button, type ButtonVariant } from '../Button';
import type { Glyph } from '../Icon';
import { Notice } from '../Notice';

interface Props {
  action: Action;
  label: string;
  variant?: ButtonVariant;
  icon?: Glyph;
}

/** Runs an action, and shows above itself why that failed. */
export function SubmitButton({ action, ...button }: Props): ReactElement {
  return (
    <>
      <Notice kind="error" message={action.failure} />
      <Button {...button} busy={action.busy} onPress={action.run} />
    </>
  );
}
