import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { FilterBar } from "@/components/browse/FilterBar";
import { VendorTile, VendorTileSkeletons } from "@/components/browse/VendorTile";
import { PagedList } from "@/components/ui";
import type { VendorCard } from "@/domain/wire/browse";
import { useBookings } from "@/hooks/bookings";
import { useDebounced } from "@/hooks/debounce";
import { useVendorGrid } from "@/hooks/vendorGrid";
import { clearFilters, isFiltered, useFilters } from "@/stores/filters";

export function Home() {
  const navigation = useNavigation();
  const filters = useFilters();
  const settledSearch = useDebounced(filters.search);
  const grid = useVendorGrid({ ...filters, search: filters.search && settledSearch });
  const list = useRef<FlashListRef<VendorCard>>(null);
  useScrollToTop(list);
  // Saves the bookings for use offline, even if Active is never opened.
  useBookings("active");

  // The map changes the beach while Home may be scrolled far down the old results.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters.beachId]);

  return (
    <PagedList
      listRef={list}
      list={grid}
      columns={2}
      header={<FilterBar busy={grid.outdated} />}
      skeleton={<VendorTileSkeletons />}
      renderItem={(vendor) => (
        <VendorTile
          vendor={vendor}
          onPress={() => navigation.navigate("VendorProfile", { vendorId: vendor.id })}
        />
      )}
      empty={{
        icon: "search",
        title: "No vendors match these filters",
        message: isFiltered(filters)
          ? "Try another beach, date or type."
          : "No one is taking bookings yet. Check back soon.",
        action: {
          label: "Clear filters",
          onPress: () => {
            clearFilters();
            void grid.refresh();
          },
        },
      }}
    />
  );
}
