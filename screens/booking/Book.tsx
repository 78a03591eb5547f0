import { BookForm } from "@/components/booking/BookForm";
import { EmptyState, ErrorState, Page, SkeletonRows } from "@/components/ui";
import { useInterruptedPayment } from "@/hooks/interruptedPayment";
import { useVendorProfile } from "@/hooks/vendorProfile";
import type { ScreenProps } from "@/types/routes";

export function Book({ route: { params }, navigation }: ScreenProps<"Book">) {
  const { data: vendor, error, refetch } = useVendorProfile(params.vendorId);
  useInterruptedPayment();

  if (!vendor) {
    return <Page>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}</Page>;
  }
  if (vendor.unbookable) {
    return (
      <Page>
        <EmptyState
          icon="calendar"
          title="Not taking bookings"
          message={vendor.unbookable.message}
          action={{
            label: "Find someone else",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      </Page>
    );
  }
  return <BookForm vendor={vendor} link={params} />;
}
