const MOST_SQL_VARIABLES = 999;
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const DEFAULT_DATABASE = 'legacy';

/** After NativeAsyncStorage.ts, with the limits of SQLite on Android 11. */
export function asyncStorage({ database }) {
  const asVariables = keys => {
    if (keys.length > MOST_SQL_VARIABLES) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };
  const get = async (name, keys) =>
    asVariables(keys).map(key => {
      const value = database(name).get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return { key, value };
    });
  const set = async (name, values) =>
    values.forEach(({ key, value }) => database(name).set(key, value));
  const remove = async (name, keys) =>
    asVariables(keys).forEach(key => database(name).delete(key));
  const getKeys = async name => [...database(name).keys()];

  return {
    getValues: get,
    setValues: set,
    removeValues: remove,
    getKeys,
    clearStorage: async name => database(name).clear(),
    legacy_multiGet: async keys =>
      (await get(DEFAULT_DATABASE, keys)).map(Object.values),
    legacy_multiSet: pairs =>
      set(
        DEFAULT_DATABASE,
        pairs.map(([key, value]) => ({ key, value })),
      ),
    legacy_multiRemove: keys => remove(DEFAULT_DATABASE, keys),
    legacy_getAllKeys: () => getKeys(DEFAULT_DATABASE),
  };
}
