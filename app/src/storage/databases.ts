import AsyncStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

/** What cannot be fetched again. */
export const durableStorage = AsyncStorage;

/** A database of its own, so that losing it costs nothing else. */
export const cacheStorage = createAsyncStorage('cache');
