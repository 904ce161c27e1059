import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { screenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  placeOf,
  programSites,
  type ProgramSite,
} from '../../content/programs';
import { ProgramSmallPrint } from './ProgramSmallPrint';

interface Props {
  /** Why the list is shown, when the user didn't choose it. */
  reason: string | null;
  onOpen(site: ProgramSite): void;
}

export function ProgramList({ reason, onOpen }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={screenContent.padded}>
      <Notice kind="news" message={reason} />
      {programSites.map(site => (
        <Card key={site.id} stripe onPress={() => onOpen(site)}>
          <Text variant="heading">{site.name}</Text>
          <Text variant="caption" tone="muted">
            {placeOf(site)}
          </Text>
        </Card>
      ))}
      <ProgramSmallPrint />
    </ScrollView>
  );
}
