import { useNavigation } from '@react-navigation/native';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Icon, type Glyph } from '../../components/Icon';
import { Columns } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/ThemeProvider';

interface TileProps {
  icon: Glyph;
  label: string;
  onPress(): void;
}

function Tile({ icon, label, onPress }: TileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().tile}>
      <Icon glyph={icon} tone="onFill" size="large" />
      <Text variant="label" tone="onFill" centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickLog(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Columns gap="sm">
      <Tile
        icon={GlassWater}
        label="Log water"
        onPress={() => navigate('IntakeForm', { type: 'water' })}
      />
      <Tile
        icon={Utensils}
        label="Log food"
        onPress={() => navigate('IntakeForm', { type: 'food' })}
      />
      <Tile
        icon={Weight}
        label="Log weight"
        onPress={() => navigate('MeasurementForm')}
      />
    </Columns>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.stripe,
    backgroundColor: colours.button,
  },
}));
