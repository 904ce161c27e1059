import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** The app goes to the background, or comes back to the front. */
export const setAppState = (state: AppStateStatus) =>
  act(async () => [...listeners].forEach(listener => listener(state)));
