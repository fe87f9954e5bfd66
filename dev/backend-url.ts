import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The backend runs on whichever computer serves the app.
const host =
  Platform.OS === 'web'
    ? location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];

export const backendUrl =
  process.env.EXPO_PUBLIC_BACKEND_URL ||
  `http://${host}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT}`;
