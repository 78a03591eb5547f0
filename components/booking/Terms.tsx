import { Notice } from "@/components/ui";
import { MINUTE } from "@/domain/time";
import { useServerNow } from "@/hooks/clock";
import { cancellationTerms, chargeTerms, type Deal } from "@/utils/terms";
import { Fact } from "./Fact";

/** When the card is charged, and what cancelling would cost. */
export function Terms({ deal }: { deal: Deal }) {
  const { late, ...cancellation } = cancellationTerms(deal, useServerNow(MINUTE / 4));
  return (
    <>
      {late ? (
        <Notice icon="alert-triangle" {...cancellation} />
      ) : (
        <Fact icon="rotate-ccw" {...cancellation} />
      )}
      <Fact icon={deal.instantBook ? "zap" : "shield"} {...chargeTerms(deal)} />
    </>
  );
}
