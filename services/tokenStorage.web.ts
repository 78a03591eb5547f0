// Browsers have no keychain.
const KEY = "lineup.token";

export const readToken = async () => localStorage.getItem(KEY);
export const saveToken = async (token: string) => localStorage.setItem(KEY, token);
export const forgetToken = async () => localStorage.removeItem(KEY);
