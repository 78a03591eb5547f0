/** Asks before the app is closed, until the returned function is called. Only a browser can. */
export const askBeforeUnload = (): (() => void) => () => undefined;
