import { View } from 'react-native';

// The chart library refuses to load without one, though the app draws none.
export { View as LinearGradient, View as default };
