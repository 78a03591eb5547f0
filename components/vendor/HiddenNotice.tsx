import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, Notice } from "@/components/ui";
import { space } from "@/constants/theme";
import type { OwnProfile } from "@/domain/wire/vendors";
import { counted } from "@/domain/wording";
import { useHealth } from "@/hooks/health";
import { useApplyAgain, useOwnProfile } from "@/hooks/ownProfile";

const quoted = (reason: string | null) => (reason ? `“${reason}”\n` : "");

function useSupportLine() {
  const email = useHealth()?.supportEmail;
  return email ? ` Questions? Write to ${email}.` : "";
}

function Rejected({ reason }: { reason: string | null }) {
  const apply = useApplyAgain();
  const support = useSupportLine();
  return (
    <Notice
      tone="error"
      title="Your application wasn't accepted"
      message={`${quoted(reason)}Your profile is hidden. Update it, then apply again.${support}`}
    >
      <Button
        compact
        needsNetwork
        label="Apply again"
        loading={apply.isPending}
        onPress={() => apply.mutate()}
        style={styles.action}
      />
    </Notice>
  );
}

function Suspended({ reason }: { reason: string | null }) {
  const support = useSupportLine();
  return (
    <Notice
      tone="error"
      icon="slash"
      title="Your account is suspended"
      message={`${quoted(reason)}Surfers can't find or book you. Confirmed bookings and earned payouts stand.${support}`}
    />
  );
}

function Unfinished({ profile, linked }: { profile: OwnProfile; linked: boolean }) {
  const navigation = useNavigation();
  const left = `${counted(profile.missing.length, "step")} to go.`;
  return (
    <Notice
      icon="eye-off"
      title="Surfers can't see you yet"
      message={
        profile.approval === "pending"
          ? `${left} Your application is pending: we'll review it while you finish your profile.`
          : `${left} You're accepted, so your profile goes live as soon as it's complete.`
      }
    >
      {linked && (
        <Button
          compact
          label="Finish your profile"
          onPress={() => navigation.navigate("Onboarding")}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

/** Why surfers can't see the signed-in vendor. Draws nothing while they can. */
export function HiddenNotice({ linked = true }: { linked?: boolean }) {
  const profile = useOwnProfile().data;
  if (!profile || profile.visible) return null;
  if (profile.approval === "rejected") return <Rejected reason={profile.rejectReason} />;
  if (profile.approval === "suspended") return <Suspended reason={profile.rejectReason} />;
  if (!profile.complete) return <Unfinished profile={profile} linked={linked} />;
  return (
    <Notice
      icon="clock"
      title="Your application is pending"
      message="Your profile is complete. We'll notify you once it's reviewed, and it goes live the moment you're accepted."
    />
  );
}

const styles = StyleSheet.create({ action: { alignSelf: "flex-start", marginTop: space.xs } });
