import AsyncStorage from "@react-native-async-storage/async-storage";

const PREFIX = "lineup.user.";

/** One person's keys in AsyncStorage. Signing out erases them all. */
export function userStorage(userId: string) {
  const keyFor = (name: string) => `${PREFIX}${userId}.${name}`;
  return {
    getItem: (name: string) => AsyncStorage.getItem(keyFor(name)),
    setItem: (name: string, value: string) => AsyncStorage.setItem(keyFor(name), value),
    removeItem: (name: string) => AsyncStorage.removeItem(keyFor(name)),
  };
}

export async function eraseUserStorage() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
