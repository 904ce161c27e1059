import Gauge from 'lucide-react-native/icons/gauge';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { StatTile } from '../../components/StatTile';
import { latestMeasurement } from '../../data/measurements';
import { formatBmi } from '../../domain/bmi';
import { formatDay } from '../../domain/days';
import type { Measurement, UnitSystem } from '../../domain/entities';
import { formatHeight, formatWeight } from '../../domain/units';
import { useQuery } from '../../hooks/useQuery';
import { useSettings } from '../../hooks/useSession';

function bmiDetail(latest: Measurement | null, units: UnitSystem): string {
  if (!latest) {
    return 'Needs a weight';
  }
  return latest.heightCm === null
    ? 'Needs your height'
    : `At ${formatHeight(latest.heightCm, units)}`;
}

export function LatestBody(): ReactElement {
  const { units } = useSettings();
  return (
    <Loaded query={useQuery(latestMeasurement)}>
      {latest => (
        <Columns>
          <StatTile
            icon={Weight}
            label="Weight"
            value={latest ? formatWeight(latest.weightKg, units) : '—'}
            detail={latest ? formatDay(latest.date) : 'No weights yet'}
          />
          <StatTile
            icon={Gauge}
            label="BMI"
            tone="highlight"
            value={latest ? formatBmi(latest) : '—'}
            detail={bmiDetail(latest, units)}
          />
        </Columns>
      )}
    </Loaded>
  );
}
