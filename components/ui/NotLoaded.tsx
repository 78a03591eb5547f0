import { useNavigation } from "@react-navigation/native";
import { isNotFound } from "@/utils/errors";
import { EmptyState, ErrorState } from "./EmptyState";
import { Page } from "./Page";
import { SkeletonRows } from "./Skeleton";

interface Props {
  /** As in "Booking not found". */
  subject: string;
  error: Error | null;
  onRetry: () => void;
}

/** The page for something private to an account, while it loads or if it fails to. */
export function NotLoaded({ subject, error, onRetry }: Props) {
  const navigation = useNavigation();
  return (
    <Page>
      {isNotFound(error) ? (
        <EmptyState
          icon="search"
          title={`${subject} not found`}
          message="It may belong to another account."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonRows />
      )}
    </Page>
  );
}
