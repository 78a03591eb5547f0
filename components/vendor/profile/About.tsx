import { StyleSheet, View } from "react-native";
import { Card, Icon, type IconName, Section, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { FREE_CANCEL_BEFORE } from "@/domain/lifecycle/deadlines";
import { dayOn, HOUR } from "@/domain/time";
import type { VendorProfile } from "@/domain/wire/vendors";
import { useToday } from "@/hooks/clock";
import { hoursOn, spanLabel, WEEK, windowLabel } from "@/utils/hours";

function Line({ icon, text, aside }: { icon: IconName; text: string; aside?: string }) {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={16} color="goldText" style={styles.icon} />
      <Text style={styles.grow}>
        {text}
        {aside && <Text color="muted"> · {aside}</Text>}
      </Text>
    </View>
  );
}

function Week({ rules }: Pick<VendorProfile, "rules">) {
  const today = dayOn(useToday()).weekday;
  return (
    <Card>
      {WEEK.map(({ weekday, name }) => {
        const hours = hoursOn(rules, weekday).map(windowLabel).join("\n");
        const variant = weekday === today ? "captionStrong" : "caption";
        return (
          <View accessible key={weekday} style={styles.line}>
            <Text variant={variant}>{name}</Text>
            <Text
              variant={variant}
              color={hours ? "text" : "muted"}
              align="right"
              style={styles.grow}
            >
              {hours || "Off"}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

export function About({ profile }: { profile: VendorProfile }) {
  const { bio, beaches, noticeMin } = profile;
  const included = profile.included.split(/\s*\n\s*/).filter(Boolean);
  return (
    <View style={styles.about}>
      {bio ? <Text selectable>{bio}</Text> : <Text color="muted">No bio yet.</Text>}
      {included.length > 0 && (
        <Section title="What's included">
          {included.map((thing, index) => (
            <Line key={index} icon="check" text={thing} />
          ))}
        </Section>
      )}
      {beaches.length > 0 && (
        <Section title="Beaches">
          {beaches.map(({ id, name, area }) => (
            <Line
              key={id}
              icon="map-pin"
              text={name}
              aside={name.includes(area) ? undefined : area}
            />
          ))}
        </Section>
      )}
      <Section title="Weekly hours" hint="San Diego time, and always in daylight.">
        <Week rules={profile.rules} />
      </Section>
      <Section title="Booking">
        {profile.instantBook ? (
          <Line icon="zap" text="Confirmed as soon as you pay." />
        ) : (
          <Line icon="shield" text="You're charged only if your request is accepted." />
        )}
        {noticeMin > 0 && (
          <Line icon="clock" text={`Book at least ${spanLabel(noticeMin)} ahead.`} />
        )}
        <Line
          icon="rotate-ccw"
          text={`Cancel ${FREE_CANCEL_BEFORE / HOUR} hours or more ahead for a full refund, or later for half.`}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { padding: space.md, paddingTop: space.lg, gap: space.xl },
  line: { flexDirection: "row", gap: 10 },
  icon: { marginTop: 3 },
  grow: { flex: 1 },
});
