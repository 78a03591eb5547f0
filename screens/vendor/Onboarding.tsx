import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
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
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="title">
          {profile.visible ? "You're live" : profile.complete ? "Profile complete" : "Almost there"}
        </Text>
        {profile.visible && <Text color="muted">Surfers can find you and book you now.</Text>}
      </View>
      <HiddenNotice linked={false} />
      <Checklist profile={profile} onOpen={onOpen} />
    </Page>
  );
}

const REVIEW = "review";
const STEPS = [...PROFILE_PARTS, REVIEW] as const;
type Step = (typeof STEPS)[number];

const stepOf = ({ params = {} }: { params?: object }) =>
  STEPS.find((step) => "step" in params && step === params.step);

interface StepProps {
  profile: OwnProfile;
  /** The step that the address names, if any. */
  addressed?: Step;
  show: (step: Step) => void;
  onSpent: () => void;
}

function OneStep({ profile, addressed, show, onSpent }: StepProps) {
  const navigation = useNavigation<ScreenProps<"Onboarding">["navigation"]>();
  const part = addressed ?? profile.missing[0] ?? REVIEW;
  // Fixed on arrival, or finishing a part would move on before the vendor does.
  useEffect(() => {
    if (!addressed) navigation.setParams({ step: part });
  }, [navigation, addressed, part]);

  if (part === REVIEW) return <Review profile={profile} onOpen={show} />;

  const index = PROFILE_PARTS.indexOf(part);
  const previous = PROFILE_PARTS[index - 1];
  const next = PROFILE_PARTS.slice(index + 1).find((later) => profile.missing.includes(later));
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
        onDone: () => show(next ?? REVIEW),
        steps: { onBack: previous && (() => show(previous)), onSpent },
      }}
    />
  );
}

/**
 * Goes through the missing parts, and ends on the checklist. Each step is saved on leaving it, and
 * is a screen of its own, so that a browser's or a phone's Back retraces them.
 */
export function Onboarding({ navigation, route }: ScreenProps<"Onboarding">) {
  const [visit, setVisit] = useState(0);
  const { routes } = navigation.getState();
  const beneath = routes[routes.findIndex(({ key }) => key === route.key) - 1];
  const cameFrom = beneath?.name === route.name ? stepOf(beneath) : undefined;

  function show(step: Step) {
    if (step === cameFrom) return navigation.goBack();
    navigation.dispatch(StackActions.push(route.name, { step }));
  }

  // A later step can change this part, and the old form would save the old value over it.
  function refillOnReturn() {
    const stop = navigation.addListener("focus", () => {
      stop();
      setVisit(visit + 1);
    });
  }

  return (
    <WithOwnProfile fromSaved={cameFrom !== undefined}>
      {(profile) => (
        <OneStep
          key={visit}
          profile={profile}
          addressed={stepOf(route)}
          show={show}
          onSpent={refillOnReturn}
        />
      )}
    </WithOwnProfile>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm }, titles: { gap: space.xs } });
