import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { DialogProvider } from '../../../src/components/Dialog';
import type { Scheme } from '../../../src/theme/palette';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';

const Stack = createNativeStackNavigator();

/** Shows the first of these screens, with no account and no session. */
export async function renderScreens(
  screens: Record<string, ComponentType<any>>,
  { scheme = 'light', params }: { scheme?: Scheme; params?: object } = {},
) {
  render(
    <ThemeProvider choice={scheme}>
      <DialogProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                initialParams={params}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </DialogProvider>
    </ThemeProvider>,
  );
  await act(async () => {});
}
