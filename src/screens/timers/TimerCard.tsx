import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { IconChip, type Glyph } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  formatCountdown,
  timerScales,
  type TimerKind,
} from '../../domain/timers';
import { useServices } from '../../hooks/useServices';
import { useCountdown, useTimer } from '../../hooks/useTimer';
import { LengthSlider } from './LengthSlider';

interface Props {
  kind: TimerKind;
  icon: Glyph;
  title: string;
  /** What stands under the clock: its state, and its buttons. */
  children: ReactNode;
}

/** A big clock, with the slider that sets it. */
export function TimerCard({
  kind,
  icon,
  title,
  children,
}: Props): ReactElement {
  const { timers } = useServices();
  const { length, session } = useTimer(kind);
  const clock =
    useCountdown(session, formatCountdown) ??
    formatCountdown(length * timerScales[kind].secondsEach);
  return (
    <Card>
      <Row gap="gap">
        <IconChip glyph={icon} />
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </Row>
      <Text
        role="timer"
        variant="clock"
        tone={session ? 'figure' : 'text'}
        centred
        capped
      >
        {clock}
      </Text>
      {/* It stays while running, so that no button moves under a finger. */}
      <LengthSlider
        kind={kind}
        length={length}
        onChange={next => timers.setLength(kind, next)}
        locked={session !== null}
      />
      {children}
    </Card>
  );
}
