import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { Icon, IconChip, type Glyph } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  label: string;
  detail?: string;
  danger?: boolean;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  detail,
  danger,
  onPress,
}: Props): ReactElement {
  const { largeText } = useTheme();
  return (
    <Card onPress={onPress}>
      <Row gap="gap">
        {!largeText && (
          <IconChip glyph={icon} tone={danger ? 'error' : 'figure'} />
        )}
        <Stack grow gap="xs">
          <Text variant="button" tone={danger ? 'error' : 'text'}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </Stack>
        <Icon glyph={ChevronRight} tone="muted" />
      </Row>
    </Card>
  );
}
