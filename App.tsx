import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountContext } from './src/hooks/useAccount';
import { AppRoot } from './src/navigation/AppRoot';
import { createDeviceAccount } from './src/services/deviceAccount';

export default function App(): ReactElement {
  const [account] = useState(createDeviceAccount);
  return (
    <SafeAreaProvider>
      <AccountContext value={account}>
        <AppRoot />
      </AccountContext>
    </SafeAreaProvider>
  );
}
