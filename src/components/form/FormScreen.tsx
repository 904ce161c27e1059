import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import type { CheckedForm } from '../../hooks/useCheckedForm';
import { useClosingWarning } from '../../hooks/useClosingWarning';
import { IconButton } from '../Button';
import { Screen } from '../Screen';
import { useConfirmedDelete, type Deletion } from '../useConfirmedDelete';
import { useConfirmedDiscard } from '../useConfirmedDiscard';
import { SubmitButton } from './SubmitButton';

interface Props<Input extends FieldValues> {
  title: string;
  form: CheckedForm<Input>;
  submitLabel?: string;
  /** Given when a stored record is being edited. */
  deletion?: Deletion;
  /** Where to go once saved, when that isn't back. */
  onSaved?(): void;
  children: ReactNode;
}

/** A form with Save pinned below it. It asks before typed changes are lost. */
export function FormScreen<Input extends FieldValues>({
  title,
  form,
  submitLabel = 'Save',
  deletion,
  onSaved,
  children,
}: Props<Input>): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmedDiscard();
  const confirmDelete = useConfirmedDelete();
  const [deleted, setDeleted] = useState(false);
  const over = form.finished || deleted;

  useClosingWarning(form.changed && !over);
  usePreventRemove(form.changed && !over, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  // In an effect, so that the guard above has stood down first.
  const leave = useEffectEvent(() =>
    onSaved && !deleted ? onSaved() : navigation.goBack(),
  );
  useEffect(() => {
    if (over) {
      leave();
    }
  }, [over]);

  return (
    <Screen
      title={title}
      headerAction={
        deletion && (
          <IconButton
            label="Delete"
            icon={Trash}
            tone="error"
            onPress={async () => setDeleted(await confirmDelete(deletion))}
          />
        )
      }
      footer={<SubmitButton action={form.submit} label={submitLabel} />}
    >
      {children}
    </Screen>
  );
}
