import { useState } from "react";
import { View } from "react-native";
import { typeIcons } from "@/components/browse/typeIcons";
import { Field, FieldError, Icon, Tap, Text } from "@/components/ui";
import { AvatarPicker } from "@/components/vendor/AvatarPicker";
import { radius, space } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import { TYPE_LABELS, VENDOR_TYPES, type VendorType } from "@/domain/people";
import { textProblem } from "@/domain/text";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { useMe, useUpdateMe } from "@/hooks/session";
import { makeStyles } from "@/hooks/theme";
import { FormPage, type FormProps } from "./FormPage";

const PITCHES: Record<VendorType, string> = {
  instructor: "First lessons and series",
  photographer: "Photos of a session",
  videographer: "Clips to study or share",
  coach: "Work on technique",
};

export function ServiceForm({ profile, flow }: FormProps) {
  const styles = useStyles();
  const me = useMe();
  const updateMe = useUpdateMe({ inlineError: true });
  const update = useUpdateProfile({ inlineError: true });
  const [name, setName] = useState(me.displayName);
  const [type, setType] = useState(profile.type);

  const renamed = name.trim() !== me.displayName;
  const nameProblem = textProblem(name, MAX_LENGTH.displayName, true);
  const typeProblem = type ? undefined : "Choose what you offer.";

  async function save() {
    if (renamed) await updateMe.mutateAsync({ displayName: name });
    await update.mutateAsync({ type: type ?? undefined });
  }

  return (
    <FormPage
      flow={flow}
      title="Introduce yourself"
      hint="Surfers book people they can picture meeting on the sand."
      draft={{
        changed: renamed || type !== profile.type,
        problems: { Service: typeProblem, "Display name": nameProblem },
        save,
      }}
    >
      {({ tried, submit }) => (
        <>
          <View style={styles.group}>
            <Text variant="captionStrong">What do you offer?</Text>
            {tried && typeProblem && <FieldError message={typeProblem} />}
            <View role="radiogroup" aria-label="What do you offer?" style={styles.tiles}>
              {VENDOR_TYPES.map((each) => (
                <Tap
                  key={each}
                  role="radio"
                  aria-label={TYPE_LABELS[each]}
                  aria-checked={each === type}
                  onPress={() => setType(each)}
                  style={[styles.tile, each === type && styles.chosen]}
                >
                  <Icon name={typeIcons[each]} color={each === type ? "goldText" : "muted"} />
                  <Text variant="bodyStrong" style={styles.name}>
                    {TYPE_LABELS[each]}
                  </Text>
                  <Text variant="small" color="muted">
                    {PITCHES[each]}
                  </Text>
                </Tap>
              ))}
            </View>
          </View>
          <AvatarPicker />
          <Field
            label="Display name"
            value={name}
            onChangeText={setName}
            error={tried ? nameProblem : undefined}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormPage>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { gap: 6 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexBasis: "45%",
    flexGrow: 1,
    padding: 12,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.goldText, backgroundColor: palette.goldWash },
  name: { marginTop: 6 },
}));
