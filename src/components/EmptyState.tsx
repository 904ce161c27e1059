import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/sizes';
import { IconChip, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  detail,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconChip glyph={icon} size="hero" />
      <Text variant="heading" centred>
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" centred>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.gap, paddingVertical: space.lg },
});
