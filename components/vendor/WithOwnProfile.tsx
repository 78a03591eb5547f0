import type { ReactNode } from "react";
import { ErrorState, Page, SkeletonRows } from "@/components/ui";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useOwnProfile } from "@/hooks/ownProfile";

interface Props {
  children: (profile: OwnProfile, refresh: () => Promise<unknown>) => ReactNode;
}

/** Holds a screen's place until the signed-in vendor's profile is here. */
export function WithOwnProfile({ children }: Props) {
  const { data, error, refetch } = useOwnProfile();
  if (data) return children(data, refetch);
  return <Page>{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}</Page>;
}
