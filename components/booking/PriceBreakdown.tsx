import { Divider } from "@/components/ui";
import { FEE_PERCENT, type Quote } from "@/domain/money";
import { AmountRow } from "./AmountRow";

/** Rows for a card or a sheet, which supplies the gaps. */
export function PriceBreakdown({ quote, label = "Price" }: { quote: Quote; label?: string }) {
  return (
    <>
      <AmountRow label={label} cents={quote.priceCents} />
      <AmountRow label={`Service fee (${FEE_PERCENT}%)`} cents={quote.feeCents} />
      <Divider />
      <AmountRow strong label="Total" cents={quote.totalCents} />
    </>
  );
}
