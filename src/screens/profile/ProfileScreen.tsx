import type { ReactElement } from 'react';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { profileSections, type ProfileSectionName } from '../../domain/profile';
import type { ScreenProps } from '../../navigation/routes';
import { sectionIcons } from './sectionIcons';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  return (
    <Screen title="Profile">
      {(Object.keys(profileSections) as ProfileSectionName[]).map(section => (
        <MenuRow
          key={section}
          icon={sectionIcons[section]}
          label={profileSections[section].title}
          onPress={() => navigation.navigate('ProfileList', { section })}
        />
      ))}
    </Screen>
  );
}
