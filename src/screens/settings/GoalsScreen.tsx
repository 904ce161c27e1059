import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { goalsFormRule, goalsInputOf } from '../../domain/forms/goals';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useRecords, useSettings } from '../../hooks/useSession';
import { GoalFields } from './GoalFields';

export function GoalsScreen(): ReactElement {
  const records = useRecords();
  const form = useCheckedForm({
    rule: goalsFormRule,
    initial: { goals: goalsInputOf(useSettings()) },
    onSubmit: ({ goals }) => records.saveSettings(goals),
  });
  return (
    <FormScreen title="Daily goals" form={form}>
      <GoalFields control={form.control} />
    </FormScreen>
  );
}
