import type { ReactNode } from "react";
import { ErrorState, Page, SkeletonRows } from "@/components/ui";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useOwnProfile } from "@/hooks/ownProfile";

interface Props {
  /** The screen fills no form, so it can start from the copy saved on the device. */
  readOnly?: boolean;
  children: (profile: OwnProfile, refresh: () => Promise<unknown>) => ReactNode;
}

/** Holds a screen's place until the signed-in vendor's profile is here. */
export function WithOwnProfile({ readOnly = false, children }: Props) {
  const { data, error, refetch, isFetchedAfterMount } = useOwnProfile();
  // A form filled from an old copy would save it over newer values. Offline, the fetch fails at once.
  if (data && (readOnly || isFetchedAfterMount)) return children(data, refetch);
  return <Page>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}</Page>;
}
