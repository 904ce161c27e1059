import type { ReactElement } from 'react';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';

export function UnconfirmedDeletionBanner(): ReactElement | null {
  const check = useAction(useAccount().resume);
  return useSession().deletionUnconfirmed ? (
    <Notice
      kind="warning"
      message="Your account may have been deleted. The app will check when it is back online, and your records are kept until then."
    >
      <SubmitButton action={check} label="Check now" variant="secondary" />
    </Notice>
  ) : null;
}
