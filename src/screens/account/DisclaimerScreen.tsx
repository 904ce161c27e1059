import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TickField } from '../../components/form/TickField';
import { Screen } from '../../components/Screen';
import { DISCLAIMER } from '../../domain/disclaimer';
import { disclaimerRule } from '../../domain/forms/account';
import { useAccount } from '../../hooks/useAccount';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { SignOutLink } from './SignOutLink';

export function DisclaimerScreen(): ReactElement {
  const form = useCheckedForm({
    rule: disclaimerRule,
    initial: { accepted: false },
    onSubmit: useAccount().acceptDisclaimer,
  });
  return (
    <Screen
      title="Before you start"
      footer={<SubmitButton action={form.submit} label="Continue" />}
    >
      <EmptyState
        icon={Stethoscope}
        title="Medical disclaimer"
        detail={DISCLAIMER}
      />
      <TickField
        control={form.control}
        name="accepted"
        label="I understand and accept"
      />
      <SignOutLink />
    </Screen>
  );
}
