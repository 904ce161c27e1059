import Hourglass from 'lucide-react-native/icons/hourglass';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, type ReactElement } from 'react';
import { Vibration } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useServices } from '../../hooks/useServices';
import { useCountdown, useTimer } from '../../hooks/useTimer';
import { alertsCaveat } from '../../platform/notifier';
import { TimerCard } from './TimerCard';

const CHEWED = 'Time is up for this bite';

function MealTimer(): ReactElement {
  const { timers } = useServices();
  const { session } = useTimer('meal');
  return (
    <TimerCard kind="meal" icon={Hourglass} title="Meal spacing">
      {session ? (
        <Button
          variant="destructive"
          label="Stop"
          spokenLabel="Stop the meal timer"
          onPress={() => timers.stop('meal')}
        />
      ) : (
        <Button
          label="Start"
          spokenLabel="Start the meal timer"
          onPress={() => timers.start('meal')}
        />
      )}
    </TimerCard>
  );
}

function ChewTimer(): ReactElement {
  const { timers } = useServices();
  const { session } = useTimer('chew');
  const isChewed = useCountdown(session, seconds => seconds === 0);
  useAnnouncement(isChewed ? CHEWED : null);
  useEffect(() => {
    if (isChewed) {
      Vibration.vibrate();
    }
  }, [isChewed]);

  return (
    <TimerCard kind="chew" icon={Utensils} title="Chewing">
      {session && (
        <>
          <Text variant="heading" centred>
            {`Bite ${session.bites}`}
          </Text>
          <Text role="status" tone={isChewed ? 'highlight' : 'muted'} centred>
            {isChewed ? CHEWED : 'Keep chewing'}
          </Text>
        </>
      )}
      <Columns>
        <Button label="Take a bite" onPress={() => timers.start('chew')} />
        {session && (
          <Button
            variant="destructive"
            label="Stop"
            spokenLabel="Stop the chew timer"
            onPress={() => timers.stop('chew')}
          />
        )}
      </Columns>
    </TimerCard>
  );
}

export function TimersScreen(): ReactElement {
  const caveat =
    useAlertPermission() === 'denied'
      ? 'Notifications are off, so the meal timer alerts you only while the app is open. Turning on a reminder in the Guide allows them.'
      : alertsCaveat;
  return (
    <Screen title="Timers">
      <MealTimer />
      <ChewTimer />
      <Notice message={caveat} />
    </Screen>
  );
}
