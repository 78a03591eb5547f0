import { BeachPanel } from "@/components/browse/map/BeachPanel";
import { CoastMap } from "@/components/browse/map/CoastMap";
import { EmptyState, ErrorState, FixedPage, Skeleton } from "@/components/ui";
import { useBeaches } from "@/hooks/beaches";
import { setFilters, useFilters } from "@/stores/filters";

export function BeachMap() {
  const { data: beaches, error, refetch } = useBeaches();
  const beachId = useFilters((filters) => filters.beachId);
  const chosen = beaches?.find((beach) => beach.id === beachId);

  return (
    <FixedPage>
      {!beaches ? (
        error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton height="100%" />
        )
      ) : beaches.length === 0 ? (
        <EmptyState icon="map" title="No beaches yet" message="Check back soon." />
      ) : (
        <CoastMap
          beaches={beaches}
          selectedId={beachId}
          onSelect={(id) => setFilters({ beachId: id })}
        />
      )}
      {chosen && <BeachPanel beach={chosen} />}
    </FixedPage>
  );
}
