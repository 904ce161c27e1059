import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { MetaLine } from '../../components/CardLines';
import { Divider } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  CONFIRM_FIRST,
  pinCaveats,
  provinceCaveats,
} from '../../content/programCaveats';
import { placeOf, type ProgramSite } from '../../content/programs';

interface Props {
  site: ProgramSite;
  onClose(): void;
}

export function ProgramSheet({ site, onClose }: Props): ReactElement {
  return (
    <BottomSheet title={site.name} onClose={onClose}>
      <MetaLine icon={MapPin}>{placeOf(site)}</MetaLine>
      <MetaLine icon={Globe}>{site.websiteLabel}</MetaLine>
      <Divider />
      <Text>{CONFIRM_FIRST}</Text>
      <Text variant="caption" tone="muted">
        {provinceCaveats[site.province]} {pinCaveats[site.pin]}
      </Text>
    </BottomSheet>
  );
}
