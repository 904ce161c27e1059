import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/hooks/useServices';
import { AppRoot } from './src/navigation/AppRoot';
import { devicePorts } from './src/services/devicePorts';
import { createServices } from './src/services/services';

export default function App(): ReactElement {
  const [services] = useState(() => createServices(devicePorts()));
  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <AppRoot />
      </ServicesContext>
    </SafeAreaProvider>
  );
}
