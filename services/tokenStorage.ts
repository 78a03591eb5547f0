import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "lineup.token";

export const readToken = () => getItemAsync(KEY);
export const saveToken = (token: string) => setItemAsync(KEY, token);
export const forgetToken = () => deleteItemAsync(KEY);
