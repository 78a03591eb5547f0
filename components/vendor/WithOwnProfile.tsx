import type { ReactNode } from "react";
import { ErrorState, Page, SkeletonRows } from "@/components/ui";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useOwnProfile } from "@/hooks/ownProfile";

interface Props {
  /** Starts from the copy on the device: the screen fills no form, or that copy is up to date. */
  fromSaved?: boolean;
  children: (profile: OwnProfile, refresh: () => Promise<unknown>) => ReactNode;
}

/** Holds a screen's place until the signed-in vendor's profile is here. */
export function WithOwnProfile({ fromSaved = false, children }: Props) {
  const { data, error, refetch, isFetchedAfterMount } = useOwnProfile();
  // A form filled from an old copy would save it over newer values. Offline, the fetch fails at once.
  if (data && (fromSaved || isFetchedAfterMount)) return children(data, refetch);
  return <Page>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}</Page>;
}
