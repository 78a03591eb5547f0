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
      const { url } = await api("POST /payments/methods");
      setKnownBeforeAdding(methods?.map(({ token }) => token) ?? []);
      setPicked(undefined);
      await openBrowserAsync(serverUrl(url));
      await query.refetch();
    },
    { inlineError: true },
  );

  const chosen =
    methods?.find(({ token }) => token === picked) ?? newAmong(methods) ?? methods?.[0];
  return { query, chosen, choose: setPicked, add };
}

export type PaymentMethods = ReturnType<typeof usePaymentMethods>;
