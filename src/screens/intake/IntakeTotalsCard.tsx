import Beef from 'lucide-react-native/icons/beef';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type Glyph } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { totalsOn } from '../../data/intake';
import type { Day } from '../../domain/days';
import { formatAmount, nutrients, type Nutrient } from '../../domain/nutrients';
import { useQuery } from '../../hooks/useQuery';
import { useSettings } from '../../hooks/useSession';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/ThemeProvider';

const glyphs: Record<Nutrient['key'], Glyph> = {
  waterMl: Droplet,
  calories: Flame,
  proteinG: Beef,
  carbsG: Wheat,
};

function GoalBar({
  label,
  share,
}: {
  label: string;
  share: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.min(Math.round(share * 100), 100);
  return (
    <View
      role="progressbar"
      aria-label={`${label} goal`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** A day's totals, each with a bar where a goal is set. */
export function IntakeTotalsCard({ day }: { day: Day }): ReactElement {
  const styles = useStyles();
  const goals = useSettings();
  return (
    <Card>
      <Loaded query={useQuery(totalsOn, day)}>
        {totals => (
          <View style={styles.rows}>
            {nutrients.map(nutrient => {
              const { key, label, goalKey } = nutrient;
              const goal = goals[goalKey];
              return (
                <Stack key={key} gap="sm">
                  <Row spread>
                    <Row>
                      <Icon glyph={glyphs[key]} tone="muted" />
                      <Text variant="button">{label}</Text>
                    </Row>
                    <Text variant="heading" tone="figure">
                      {formatAmount(nutrient, totals[key], goal)}
                    </Text>
                  </Row>
                  {goal !== null && (
                    <GoalBar label={label} share={totals[key] / goal} />
                  )}
                </Stack>
              );
            })}
          </View>
        )}
      </Loaded>
    </Card>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  rows: { gap: space.gutter, paddingVertical: space.xs },
  track: {
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.border,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colours.stripe },
}));
