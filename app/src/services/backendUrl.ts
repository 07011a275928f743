import { Platform } from 'react-native';

// The Android emulator reaches its host machine at 10.0.2.2.
const DEVELOPMENT_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;

/** Inlined at build time. Empty in the browser, where the app and the API share an origin. */
export const BACKEND_URL: string = (
  process.env.NOTICE_BOARD_API_URL ?? DEVELOPMENT_URL
).replace(/\/$/, '');
