import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextBox } from './form/TextBox';
import { Icon } from './Icon';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange }: Props): ReactElement {
  return (
    <TextBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      before={<Icon glyph={Search} tone="muted" />}
    />
  );
}
