import { Card, Section, Stars, Text } from "@/components/ui";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useMe } from "@/hooks/session";

export function GivenReview({ booking: { review } }: { booking: BookingDetail }) {
  const { role } = useMe();
  if (!review) return null;
  return (
    <Section title={role === "surfer" ? "Your review" : "Review"}>
      <Card>
        <Stars value={review.stars} size={20} />
        {review.comment ? <Text selectable>{review.comment}</Text> : null}
      </Card>
    </Section>
  );
}
