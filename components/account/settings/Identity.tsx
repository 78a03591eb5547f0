import { useState } from "react";
import { LevelChips } from "@/components/browse/LevelChips";
import { Button, Field, Section } from "@/components/ui";
import { MAX_LENGTH } from "@/domain/limits";
import type { SkillLevel } from "@/domain/people";
import { textProblem } from "@/domain/text";
import { useMe, useUpdateMe } from "@/hooks/session";
import { chooseLevel } from "@/stores/filters";
import { toast } from "@/stores/toast";
import { errorMessage } from "@/utils/errors";

export function NameField() {
  const { displayName, email } = useMe();
  const update = useUpdateMe({ inlineError: true });
  const [draft, setDraft] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const name = draft ?? displayName;
  const changed = name.trim() !== displayName;

  function save() {
    if (!changed) return;
    const found = textProblem(name, MAX_LENGTH.displayName, true);
    if (found) return setProblem(found);
    update.mutate(
      { displayName: name },
      {
        onError: (error) => setProblem(errorMessage(error)),
        onSuccess: () => {
          setDraft(undefined);
          toast("Name saved");
        },
      },
    );
  }

  return (
    <>
      <Field
        label="Name"
        hint={`Signed in as ${email}`}
        value={name}
        error={problem}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={save}
        onChangeText={(text) => {
          setDraft(text);
          setProblem(undefined);
        }}
      />
      {changed && (
        <Button label="Save name" needsNetwork loading={update.isPending} onPress={save} />
      )}
    </>
  );
}

export function SkillLevelChoice() {
  const { skillLevel } = useMe();
  const update = useUpdateMe();
  const choose = (level: SkillLevel | null) =>
    update.mutate({ skillLevel: level }, { onSuccess: () => chooseLevel(level) });
  return (
    <Section title="Skill level" hint="Vendors see it when you book.">
      <LevelChips
        wrap
        value={update.isPending ? (update.variables.skillLevel ?? null) : skillLevel}
        onChange={choose}
      />
    </Section>
  );
}
