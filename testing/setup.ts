import { notifyManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { queryClient } from "@/services/queryClient";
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

beforeEach(() => {
  fakeApi.reset();
  device.reset();
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  hideToast();
  await endSession();
  fakeApi.setOnline(true);
});
