import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LevelChips } from "@/components/browse/LevelChips";
import { Button, Field, FieldError, Notice, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import type { SkillLevel } from "@/domain/people";
import { textProblem } from "@/domain/text";
import { useUpdateMe } from "@/hooks/session";
import { chooseLevel } from "@/stores/filters";
import { signOut } from "@/stores/session";
import { errorMessage, wentUnanswered } from "@/utils/errors";
import { RoleTiles, type ChosenRole } from "./RoleTiles";
import { Welcome } from "./Welcome";

export function ProfileStep() {
  const [role, setRole] = useState<ChosenRole>();
  const [name, setName] = useState("");
  const [level, setLevel] = useState<SkillLevel | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const save = useUpdateMe({ inlineError: true });
  const nameProblem = textProblem(name, MAX_LENGTH.displayName, true);

  function submit() {
    setSubmitted(true);
    if (!role || nameProblem || save.isPending) return;
    const skillLevel = role === "surfer" ? level : null;
    chooseLevel(skillLevel);
    save.mutate({ role, displayName: name, skillLevel });
  }

  return (
    <>
      <Welcome title="Welcome" message="How will you use Lineup? This can't be changed later." />
      <View style={styles.group}>
        <RoleTiles value={role} onChange={setRole} />
        {submitted && !role && <FieldError message="Choose Surfer or Vendor." />}
      </View>
      <Field
        label="Your name"
        hint={
          role === "vendor"
            ? "Surfers see it on your profile."
            : "Shown in your bookings, chats and reviews."
        }
        value={name}
        error={submitted ? nameProblem : undefined}
        onChangeText={setName}
        onSubmitEditing={submit}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {role === "surfer" && (
        <View>
          <Text variant="captionStrong">Your level (optional)</Text>
          <LevelChips wrap value={level} onChange={setLevel} />
        </View>
      )}
      {save.error && <Notice tone="error" message={errorMessage(save.error)} />}
      <View style={styles.group}>
        <Button
          label={wentUnanswered(save.error) ? "Try again" : "Create account"}
          loading={save.isPending}
          onPress={submit}
        />
        <Button compact variant="plain" label="Use another email" onPress={signOut} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
