import AsyncStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

/** What cannot be fetched again. Only this default storage is kept out of iCloud backups. */
export const durableStorage = AsyncStorage;

/** A database of its own, so that losing it costs nothing else. */
export const cacheStorage = createAsyncStorage('cache');
