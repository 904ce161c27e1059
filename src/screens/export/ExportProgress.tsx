import type { ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

export function ExportProgress({ percent }: { percent: number }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="caption" tone="muted">
        {percent < 100 ? `Reading records: ${percent}%` : 'Finishing…'}
      </Text>
      <ProgressBar label="Export progress" share={percent / 100} />
    </Stack>
  );
}
