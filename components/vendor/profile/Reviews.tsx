import { StyleSheet, View } from "react-native";
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ErrorState,
  Icon,
  ProgressBar,
  SkeletonRows,
  Stars,
  Tap,
  Text,
} from "@/components/ui";
import { size, space } from "@/constants/theme";
import { ratingAverage } from "@/domain/people";
import type { Review } from "@/domain/wire/vendors";
import { counted, monthLabel } from "@/domain/wording";
import { useMe } from "@/hooks/session";
import { useEraseReview, useReviews } from "@/hooks/vendorProfile";
import { confirm } from "@/stores/dialog";
import { report } from "@/stores/report";

function Breakdown({ starCounts }: { starCounts: number[] }) {
  const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  const total = rows.reduce((sum, { count }) => sum + count, 0);
  const starTotal = rows.reduce((sum, { stars, count }) => sum + stars * count, 0);
  const average = ratingAverage(starTotal, total);
  return (
    <View style={styles.breakdown}>
      <View style={styles.average}>
        <Text variant="display">{average.toFixed(1)}</Text>
        <Stars value={average} />
        <Text variant="small" color="muted">
          {counted(total, "review")}
        </Text>
      </View>
      <View style={styles.grow}>
        {rows.map(({ stars, count }) => (
          <View key={stars} style={styles.row}>
            <Text aria-hidden variant="small" color="muted" style={styles.stars}>
              {stars}
            </Text>
            <View style={styles.grow}>
              <ProgressBar
                value={count / total}
                label={`${counted(stars, "star")}: ${counted(count, "review")}`}
              />
            </View>
            <Text aria-hidden variant="small" color="muted" align="right" style={styles.count}>
              {count}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function ReviewCard({ review }: { review: Review }) {
  const { id, authorName, comment, mine } = review;
  const { role } = useMe();
  const erase = useEraseReview();
  const askToErase = () =>
    confirm({
      title: "Erase what you wrote?",
      message: "Your stars stay. The text can't be brought back.",
      confirmLabel: "Erase",
      destructive: true,
      action: () => erase.mutateAsync(id),
    });

  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={authorName} url={review.authorAvatarUrl} size={40} />
        <View style={styles.grow}>
          <Text variant="captionStrong" numberOfLines={1}>
            {authorName}
          </Text>
          <View style={styles.byline}>
            <Stars value={review.stars} size={13} />
            <Text variant="small" color="muted">
              {monthLabel(review.createdAt)}
            </Text>
          </View>
        </View>
        {comment && role !== "admin" && (
          <Tap
            aria-label={mine ? "Erase your text" : `Report the review by ${authorName}`}
            onPress={mine ? askToErase : () => report({ kind: "review", refId: id })}
            style={styles.quiet}
          >
            <Icon name={mine ? "trash-2" : "flag"} size={16} color="muted" />
          </Tap>
        )}
      </View>
      {comment && <Text selectable>{comment}</Text>}
    </Card>
  );
}

export function Reviews({ vendorId }: { vendorId: string }) {
  const list = useReviews(vendorId);
  if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (list.firstPage && list.items.length === 0) {
    return (
      <EmptyState
        icon="star"
        title="No reviews yet"
        message="Only surfers who have completed a session can leave one."
      />
    );
  }
  return (
    <View style={styles.list}>
      {list.firstPage ? (
        <Breakdown starCounts={list.firstPage.starCounts} />
      ) : (
        <SkeletonRows count={3} />
      )}
      {list.items.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {list.hasMore && (
        <Button
          needsNetwork
          variant="secondary"
          label="Show more reviews"
          loading={list.loadingMore}
          onPress={list.loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, gap: 12 },
  breakdown: { flexDirection: "row", alignItems: "center", gap: space.xl, padding: space.sm },
  average: { alignItems: "center", gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  byline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  grow: { flex: 1, gap: 2 },
  stars: { minWidth: 10 },
  count: { minWidth: 20 },
  quiet: {
    width: size.target,
    height: size.target,
    marginRight: -space.sm,
    alignItems: "center",
    justifyContent: "center",
  },
});
