import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

/** False while the device is offline, and also while only the server is out of reach. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
