import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow, Field } from "@/components/ui";
import { space } from "@/constants/theme";
import { MAX_LENGTH, MIN_BIO_LENGTH } from "@/domain/limits";
import type { VendorType } from "@/domain/people";
import { lengthOf, searchForm, textProblem } from "@/domain/text";
import { counted } from "@/domain/wording";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { FormPage, type FormProps } from "./FormPage";

const IDEAS: Record<VendorType, string[]> = {
  instructor: ["Soft-top board", "Wetsuit", "Ocean safety briefing"],
  photographer: ["20 edited photos", "In-water shots", "Delivery in 48 hours"],
  videographer: ["Every wave, unedited", "A one-minute edit", "Delivery in 48 hours"],
  coach: ["Video review", "Drills to take home", "Heat strategy"],
};

export function AboutForm({ profile, flow }: FormProps) {
  const update = useUpdateProfile({ inlineError: true });
  const [bio, setBio] = useState(profile.bio);
  const [included, setIncluded] = useState(profile.included);

  const short = MIN_BIO_LENGTH - lengthOf(bio);
  const toGo = short > 0 ? `Write at least ${counted(short, "more character")}.` : undefined;
  const bioProblem = textProblem(bio, MAX_LENGTH.bio) ?? toGo;
  const includedProblem = textProblem(included, MAX_LENGTH.included);
  const ideas = IDEAS[profile.type ?? "instructor"].filter(
    (idea) => !searchForm(included).includes(searchForm(idea)),
  );

  return (
    <FormPage
      flow={flow}
      title="Tell your story"
      hint="Who you work best with, and what a session with you is like."
      missing={profile.missing.includes("bio")}
      draft={{
        changed: bio.trim() !== profile.bio || included.trim() !== profile.included,
        problems: { Bio: bioProblem, "What's included": includedProblem },
        save: () => update.mutateAsync({ bio, included }),
      }}
    >
      {({ tried }) => (
        <>
          <Field
            multiline
            label="Bio"
            value={bio}
            onChangeText={setBio}
            limit={MAX_LENGTH.bio}
            hint={toGo}
            error={tried ? bioProblem : undefined}
            style={styles.bio}
          />
          <View style={styles.group}>
            <Field
              multiline
              label="What's included (optional)"
              value={included}
              onChangeText={setIncluded}
              limit={MAX_LENGTH.included}
              hint="One thing a line."
              error={includedProblem}
            />
            <ChipRow wrap label="Ideas for what's included">
              {ideas.map((idea) => (
                <Chip
                  key={idea}
                  role="button"
                  icon="plus"
                  label={idea}
                  onPress={() => setIncluded(`${included.trim()}\n${idea}`.trim())}
                />
              ))}
            </ChipRow>
          </View>
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({ bio: { minHeight: 168 }, group: { gap: space.xs } });
