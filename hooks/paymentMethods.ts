import { useQuery } from "@tanstack/react-query";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import type { PaymentMethod } from "@/domain/wire/checkout";
import { api } from "@/services/api";
import { serverUrl } from "@/services/serverUrl";
import { useWrite } from "./query";

const LOOK_AGAIN_MS = 2000;

/** The surfer's cards at the processor, and the one that is chosen. */
export function usePaymentMethods() {
  const [picked, setPicked] = useState<string>();
  const [knownBeforeAdding, setKnownBeforeAdding] = useState<string[]>();
  const newAmong = (methods: PaymentMethod[] = []) =>
    methods.find(({ token }) => knownBeforeAdding?.includes(token) === false);

  const query = useQuery({
    queryKey: ["me", "paymentMethods"],
    queryFn: async () => (await api("GET /payments/methods")).items,
    // Only iOS says when the processor's page closes, so we look until the new card is there.
    refetchInterval: ({ state }) =>
      knownBeforeAdding && !newAmong(state.data) ? LOOK_AGAIN_MS : false,
  });
  const methods = query.data;

  const add = useWrite(
    async () => {
      const page = serverUrl((await api("POST /payments/methods")).url);
      setKnownBeforeAdding(methods?.map(({ token }) => token) ?? []);
      setPicked(undefined);
      await openBrowserAsync(page);
      await query.refetch();
      return page;
    },
    { inlineError: true },
  );

  const chosen =
    methods?.find(({ token }) => token === picked) ?? newAmong(methods) ?? methods?.[0];
  /** The processor's page, from when it is opened until its card arrives. */
  const awaitedPage = newAmong(methods) ? undefined : add.data;
  return { query, chosen, choose: setPicked, add, awaitedPage };
}

export type PaymentMethods = ReturnType<typeof usePaymentMethods>;
