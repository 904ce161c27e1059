import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldBox, type Binding } from './Field';

interface Props<Input extends FieldValues> extends Binding<Input, boolean> {
  label: string;
}

export function TickField<Input extends FieldValues>({
  control,
  name,
  label,
}: Props<Input>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const box = useFieldBox();
  const ticked: boolean = field.value;
  return (
    <Field error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={label}
        onPress={() => field.onChange(!ticked)}
        style={[box.box, fieldState.invalid && box.invalid]}
      >
        <Icon
          glyph={ticked ? SquareCheck : Square}
          tone={ticked ? 'figure' : 'muted'}
          size="large"
        />
        <Text>{label}</Text>
      </Touchable>
    </Field>
  );
}
