import { BookForm } from "@/components/booking/BookForm";
import { EmptyState, ErrorState, Page, SkeletonRows } from "@/components/ui";
import { useInterruptedPayment } from "@/hooks/interruptedPayment";
import { useVendorProfile } from "@/hooks/vendorProfile";
import type { ScreenProps } from "@/types/routes";
import { isNotFound } from "@/utils/errors";

export function Book({ route: { params }, navigation }: ScreenProps<"Book">) {
  const { data: vendor, error, refetch } = useVendorProfile(params.vendorId);
  useInterruptedPayment();

  // The profile may be a saved one, of a vendor who has been hidden since.
  if (isNotFound(error) || vendor?.unbookable) {
    return (
      <Page>
        <EmptyState
          icon="calendar"
          title="Not taking bookings"
          message={vendor?.unbookable?.message ?? "Their profile is paused, or the link is wrong."}
          action={{
            label: "Find someone else",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      </Page>
    );
  }
  if (!vendor) {
    return <Page>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}</Page>;
  }
  return <BookForm key={vendor.id} vendor={vendor} link={params} />;
}
