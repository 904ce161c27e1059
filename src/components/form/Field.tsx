import type { ReactElement, ReactNode } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import type { FormControl } from '../../hooks/useCheckedForm';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/ThemeProvider';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** Ties a control to the part of a form that holds a `Value`. */
export interface Binding<Input extends FieldValues, Value> {
  control: FormControl<Input>;
  name: FieldPathByValue<Input, Value>;
}

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      {label !== undefined && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** The box that every text field and chip is drawn in. */
export const useFieldBox = themedStyles(({ colours }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.gap,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    backgroundColor: colours.card,
    outlineColor: colours.figure,
  },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -1 },
  invalid: { borderColor: colours.error, outlineColor: colours.error },
}));
