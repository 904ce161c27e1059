import type Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, radius, space } from '../theme/sizes';
import { themedStyles, useTheme } from '../theme/ThemeProvider';
import type { Tone } from './Text';

export type Glyph = typeof Check;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: keyof typeof iconSize;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({
  glyph: Shape,
  tone = 'text',
  size = 'regular',
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colours[tone]} size={iconSize[size]} />
    </View>
  );
}

/** An icon on a small tile. */
export function IconChip({ tone = 'figure', ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, rest.size === 'hero' && styles.hero]}>
      <Icon tone={tone} {...rest} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.inset,
  },
  hero: { padding: space.gutter, borderRadius: radius.card * 2 },
}));
