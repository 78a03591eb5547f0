import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { WithBooking } from "@/components/booking/WithBooking";
import {
  Avatar,
  Button,
  EmptyState,
  Field,
  Notice,
  OfflineNotice,
  Page,
  Stars,
  Text,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import { textProblem } from "@/domain/text";
import type { BookingDetail } from "@/domain/wire/bookings";
import { dayLabel } from "@/domain/wording";
import { useReview } from "@/hooks/bookingActions";
import { useBackToBooking } from "@/hooks/backToBooking";
import { useUnsavedGuard } from "@/hooks/unsaved";
import { toast } from "@/stores/toast";
import type { ScreenProps } from "@/types/routes";
import { errorMessage } from "@/utils/errors";

const verdicts = ["Tap a star", "Poor", "Not great", "Good", "Great", "Epic"];

function RateForm({ booking }: { booking: BookingDetail }) {
  const { id, vendor, startAt, beachName, actions } = booking;
  const review = useReview(id);
  const goBack = useBackToBooking(id);
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState("");
  const problem = textProblem(comment, MAX_LENGTH.review);

  useUnsavedGuard(comment.trim() !== "" && !review.isSuccess && !booking.review);
  useEffect(() => {
    if (!review.isSuccess) return;
    toast("Thanks for your review");
    goBack();
  }, [review.isSuccess, goBack]);

  if (!actions.includes("review") && !review.isPending && !review.isSuccess) {
    return (
      <Page>
        <EmptyState
          icon="star"
          title={booking.review ? "You've already rated this session" : "This can't be rated now"}
          message="A session can be rated once, when it is completed."
          action={{ label: "Back to booking", onPress: goBack }}
        />
      </Page>
    );
  }

  const footer = (
    <>
      <OfflineNotice to="send your review" />
      {review.error && <Notice tone="error" message={errorMessage(review.error)} />}
      <Button
        needsNetwork
        label="Send review"
        loading={review.isPending}
        disabled={stars === 0 || Boolean(problem)}
        onPress={() => review.mutate({ stars, comment })}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <View style={styles.centred}>
        <Avatar name={vendor.displayName} url={vendor.avatarUrl} size={88} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          How was your session?
        </Text>
        <Text variant="caption" color="muted" align="center">
          {`With ${vendor.displayName}\n${dayLabel(startAt)} · ${beachName}`}
        </Text>
      </View>
      <View style={styles.centred}>
        <Stars value={stars} onChange={setStars} />
        <Text variant="bodyStrong" color={stars ? "goldText" : "muted"}>
          {verdicts[stars]}
        </Text>
      </View>
      <Field
        multiline
        label="Comment (optional)"
        placeholder="What should the next surfer know?"
        hint="Shown on their profile, with your name."
        limit={MAX_LENGTH.review}
        value={comment}
        error={problem}
        onChangeText={setComment}
      />
    </Page>
  );
}

export const Rate = ({ route }: ScreenProps<"Rate">) => (
  <WithBooking id={route.params.bookingId}>
    {(booking) => <RateForm booking={booking} />}
  </WithBooking>
);

const styles = StyleSheet.create({ centred: { alignItems: "center", gap: space.sm } });
