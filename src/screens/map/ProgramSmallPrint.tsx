import type { ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  CONFIRM_FIRST,
  LIST_CAVEAT,
  LOCATION_CREDITS,
} from '../../content/programCaveats';

export function ProgramSmallPrint(): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="caption">
        {CONFIRM_FIRST} {LIST_CAVEAT}
      </Text>
      <Text variant="caption" tone="muted">
        {LOCATION_CREDITS}
      </Text>
    </Stack>
  );
}
