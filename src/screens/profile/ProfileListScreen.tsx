import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Badge, Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { profileRows } from '../../data/profile';
import { formatDay } from '../../domain/days';
import {
  profileSections,
  titleOfRow,
  type ProfileRow,
  type ProfileSection,
} from '../../domain/profile';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { sectionIcons } from './sectionIcons';

function RowDetails({
  section,
  row,
}: {
  section: ProfileSection;
  row: ProfileRow;
}): ReactElement {
  const [, ...details] = section.fields;
  return (
    <>
      <Row spread>
        <Text variant="heading">{titleOfRow(section, row)}</Text>
        {typeof row.active === 'boolean' && (
          <Badge tone={row.active ? 'figure' : 'muted'}>
            {row.active ? 'Active' : 'Stopped'}
          </Badge>
        )}
      </Row>
      {details.map(({ name, label, kind }) => {
        const value = row[name];
        return (
          typeof value === 'string' && (
            <Text key={name} variant="caption" numberOfLines={4}>
              <Text variant="caption" tone="muted">
                {label}:{' '}
              </Text>
              {kind === 'date' ? formatDay(value) : value}
            </Text>
          )
        );
      })}
    </>
  );
}

export function ProfileListScreen({
  navigation,
  route,
}: ScreenProps<'ProfileList'>): ReactElement {
  const name = route.params.section;
  const section = profileSections[name];
  const openForm = (id?: string): void =>
    navigation.navigate('ProfileForm', { section: name, id });
  return (
    <Screen
      title={section.title}
      scroll={false}
      footer={<Button icon={Plus} label="Add" onPress={openForm} />}
    >
      <List
        query={useQuery(profileRows, name)}
        renderItem={row => (
          <Card stripe onPress={() => openForm(row.id)}>
            <RowDetails section={section} row={row} />
          </Card>
        )}
        empty={
          <EmptyState icon={sectionIcons[name]} title={section.emptyPrompt} />
        }
      />
    </Screen>
  );
}
