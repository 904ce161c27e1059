import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { TimeGraph } from '../../components/graph/TimeGraph';
import { Loaded } from '../../components/Loaded';
import { Pills } from '../../components/Pills';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { dailyTotals } from '../../data/intake';
import type { Records } from '../../data/records';
import type { DayRange } from '../../domain/days';
import type { DailyTotals } from '../../domain/entities';
import { periodNames, rangeOf, type Period } from '../../domain/graph';
import { formatAmount, nutrients, type Nutrient } from '../../domain/nutrients';
import { useToday } from '../../hooks/useClock';
import { useQuery } from '../../hooks/useQuery';

interface Trend {
  range: DayRange;
  totals: DailyTotals[];
}

/** Totals and range travel together, so old totals never meet a new range. */
async function readTrend(records: Records, range: DayRange): Promise<Trend> {
  return { range, totals: await dailyTotals(records, range) };
}

function TrendCard({
  nutrient,
  range,
  totals,
}: Trend & { nutrient: Nutrient }): ReactElement {
  const { key, label } = nutrient;
  const logged = totals.filter(each => each[key] !== null);
  return (
    <Card>
      {logged.length > 0 ? (
        <TimeGraph
          daily
          range={range}
          days={logged.map(each => each.day)}
          series={[
            {
              name: label,
              tone: 'figure',
              values: logged.map(each => each[key] ?? 0),
              format: value => formatAmount(nutrient, value),
            },
          ]}
        />
      ) : (
        <>
          <Text variant="heading">{label}</Text>
          <Text tone="muted">Nothing logged in this period.</Text>
        </>
      )}
    </Card>
  );
}

export function IntakeTrendsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>('7d');
  const query = useQuery(readTrend, rangeOf(period, useToday()));
  return (
    <Screen title="Intake trends">
      <Pills
        label="Period"
        options={periodNames}
        value={period}
        onChange={setPeriod}
      />
      <Loaded query={query}>
        {trend =>
          nutrients.map(nutrient => (
            <TrendCard key={nutrient.key} nutrient={nutrient} {...trend} />
          ))
        }
      </Loaded>
    </Screen>
  );
}
