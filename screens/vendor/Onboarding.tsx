import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Page, ProgressBar, Text } from "@/components/ui";
import { Checklist } from "@/components/vendor/Checklist";
import { FORMS } from "@/components/vendor/forms";
import { HiddenNotice } from "@/components/vendor/HiddenNotice";
import { SECTIONS } from "@/components/vendor/sections";
import { WithOwnProfile } from "@/components/vendor/WithOwnProfile";
import { space } from "@/constants/theme";
import { PROFILE_PARTS, type ProfilePart } from "@/domain/completeness";
import type { OwnProfile } from "@/domain/wire/vendors";
import type { ScreenProps } from "@/types/routes";

interface ReviewProps {
  profile: OwnProfile;
  onOpen: (part: ProfilePart) => void;
}

function Review({ profile, onOpen }: ReviewProps) {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        label={profile.complete ? "Done" : "Finish later"}
        onPress={() => navigation.navigate("Tabs", { screen: "MyProfile" }, { pop: true })}
      />
      <Button
        variant="secondary"
        icon="eye"
        label="Preview as a surfer"
        onPress={() => navigation.navigate("VendorProfile", { vendorId: profile.id })}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <Text role="heading" aria-level={2} variant="title">
        {profile.visible ? "You're live" : profile.complete ? "Profile complete" : "Almost there"}
      </Text>
      {profile.visible && <Text color="muted">Surfers can find you and book you now.</Text>}
      <HiddenNotice linked={false} />
      <Checklist profile={profile} onOpen={onOpen} />
    </Page>
  );
}

function Steps({ profile, first }: { profile: OwnProfile; first?: ProfilePart }) {
  const [part, setPart] = useState(first ?? profile.missing[0]);
  const [reviewed, setReviewed] = useState(false);

  if (!part) {
    const reopen = (chosen: ProfilePart) => {
      setReviewed(true);
      setPart(chosen);
    };
    return <Review profile={profile} onOpen={reopen} />;
  }

  const index = PROFILE_PARTS.indexOf(part);
  const previous = PROFILE_PARTS[index - 1];
  const progress = `Step ${index + 1} of ${PROFILE_PARTS.length}`;
  const header = (
    <View style={styles.progress}>
      <ProgressBar value={(index + 1) / PROFILE_PARTS.length} label={progress} />
      <Text variant="small" color="muted">
        {progress} · {SECTIONS[part].title}
      </Text>
    </View>
  );
  const Form = FORMS[part];
  return (
    <Form
      profile={profile}
      flow={{
        header,
        onDone: () => setPart(reviewed ? undefined : PROFILE_PARTS[index + 1]),
        steps: { onBack: previous && (() => setPart(previous)) },
      }}
    />
  );
}

/** Opens at the first missing part, and ends on the checklist. Each step is saved on leaving it. */
export function Onboarding({ route }: ScreenProps<"Onboarding">) {
  const first = PROFILE_PARTS.find((part) => part === route.params?.step);
  return <WithOwnProfile>{(profile) => <Steps profile={profile} first={first} />}</WithOwnProfile>;
}

const styles = StyleSheet.create({ progress: { gap: space.sm } });
