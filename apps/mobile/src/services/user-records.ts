import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user/';

/** The version must change whenever the record's shape does. */
type RecordName = `${string}.v${number}`;

/** A JSON value stored per user and removed when the session ends. */
export function defineUserRecord<Value>(name: RecordName) {
  const getKey = (userId: string) => `${KEY_PREFIX}${userId}/${name}`;
  return {
    /** Resolves to null when the record is absent or unreadable. */
    async read(userId: string): Promise<Value | null> {
      try {
        return JSON.parse((await AsyncStorage.getItem(getKey(userId))) ?? 'null') as Value | null;
      } catch {
        return null;
      }
    },
    /** Records are caches, so a failed write (a full disk) is only logged. */
    write: (userId: string, value: Value): Promise<void> =>
      AsyncStorage.setItem(getKey(userId), JSON.stringify(value)).catch(console.warn),
  };
}

export async function removeAllUserRecords(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
