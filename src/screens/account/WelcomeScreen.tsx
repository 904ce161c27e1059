import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Disclaimer } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLeftAccounts } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/sizes';
import { CredentialsCard } from './CredentialsCard';
import { WelcomeNotices } from './WelcomeNotices';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const leftAccounts = useLeftAccounts();
  return (
    <Screen>
      <View style={styles.hero}>
        <Logo />
        <Text role="heading" variant="figure" centred>
          {displayName}
        </Text>
        <Text tone="muted" centred>
          Your private companion, before and after surgery.
        </Text>
      </View>
      <WelcomeNotices />
      <CredentialsCard />
      <Disclaimer />
      {leftAccounts.length > 0 && (
        <Button
          variant="link"
          label="Records on this phone"
          onPress={() => navigation.navigate('LeftRecords')}
        />
      )}
      <Button
        variant="link"
        label="Privacy policy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingVertical: space.gap },
});
