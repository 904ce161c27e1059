import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { MomentChip } from '../../components/form/MomentChip';
import { Row, Stack } from '../../components/Layout';
import { shiftDay, type Day } from '../../domain/days';
import { useToday } from '../../hooks/useClock';

interface Props {
  day: Day;
  onPick(day: Day): void;
}

export function DayPicker({ day, onPick }: Props): ReactElement {
  const today = useToday();
  return (
    <Row gap="xs">
      <IconButton
        label="Previous day"
        icon={ChevronLeft}
        onPress={() => onPick(shiftDay(day, -1))}
      />
      <Stack grow>
        <MomentChip
          mode="date"
          label="Day"
          value={day}
          latest={today}
          onChange={picked => onPick(picked || today)}
        />
      </Stack>
      <IconButton
        label="Next day"
        icon={ChevronRight}
        disabled={day >= today}
        onPress={() => onPick(shiftDay(day, 1))}
      />
    </Row>
  );
}
