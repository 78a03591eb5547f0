import { notifyManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { queryClient } from "@/services/queryClient";
import { stopAwaitingCode } from "@/stores/awaitedCode";
import { endSession } from "@/stores/session";
import { hideToast } from "@/stores/toast";
import { fakeApi } from "./fakeApi";
import { device } from "./fakeNotifications";

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// The timers that collect unused queries would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// These parts of FlashList and the tab bar update on timers of their own, which no test awaits.
const selfUpdating = [
  "VirtualizedList",
  "ForwardRef(FlashList)",
  "ViewHolderCollection",
  "BottomTabView",
];
const logError = console.error;
console.error = (...parts) => {
  if (!(String(parts[0]).includes("act(") && selfUpdating.includes(parts[1]))) logError(...parts);
};

beforeEach(() => {
  fakeApi.reset();
  device.reset();
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  hideToast();
  stopAwaitingCode();
  await endSession();
  fakeApi.setOnline(true);
});
