import { Platform } from 'react-native';

/** Where the API and the portal are. The web build is served by the backend itself. */
export const BACKEND_ORIGIN: string = (
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? location.origin : 'http://127.0.0.1:8787')
).replace(/\/$/, '');

export const API_PATH = '/api/v1';

export const REQUEST_TIMEOUT_MS = 15_000;
