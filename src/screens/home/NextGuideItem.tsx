import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { MenuRow } from '../../components/MenuRow';
import { upcomingItems } from '../../data/guide';
import { useMinute } from '../../hooks/useClock';
import { useQuery } from '../../hooks/useQuery';
import { GuideItemCard } from '../guide/GuideItemCard';

export function NextGuideItem(): ReactElement {
  const { navigate } = useNavigation();
  const now = useMinute();
  return (
    <Loaded query={useQuery(upcomingItems, 1, now)}>
      {([next]) =>
        next ? (
          <GuideItemCard item={next} now={now} withDate />
        ) : (
          <MenuRow
            icon={CalendarCheck}
            label="Nothing coming up"
            detail="Add an appointment or test"
            onPress={() => navigate('GuideItemForm')}
          />
        )
      }
    </Loaded>
  );
}
