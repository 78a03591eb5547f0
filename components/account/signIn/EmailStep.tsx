import { useState } from "react";
import { Button, Field, Notice } from "@/components/ui";
import { emailProblem, normalEmail } from "@/domain/text";
import { useHealth } from "@/hooks/health";
import { useRequestCode } from "@/hooks/signIn";
import { awaitCode } from "@/stores/awaitedCode";
import { useSession } from "@/stores/session";
import { errorMessage, wentUnanswered } from "@/utils/errors";
import { SampleAccounts } from "./SampleAccounts";
import { Welcome } from "./Welcome";

export function EmailStep({ initialEmail }: { initialEmail: string }) {
  const [email, setEmail] = useState(initialEmail);
  const [problem, setProblem] = useState<string>();
  const request = useRequestCode();
  const expired = useSession((session) => session.ended === "expired");
  const demo = useHealth()?.mode === "demo";

  function submit() {
    const found = emailProblem(email);
    setProblem(found);
    if (found || request.isPending) return;
    request.mutate(normalEmail(email), { onSuccess: (_, sentTo) => awaitCode(sentTo) });
  }

  return (
    <>
      <Welcome
        title="Lineup"
        message="Surf lessons, photos, video and coaching at any San Diego beach."
      />
      {expired && <Notice message="You've been signed out. Sign in again to carry on." />}
      <Field
        label="Email"
        placeholder="you@example.com"
        hint="We'll send you a code. No password needed."
        value={email}
        error={problem ?? (request.error && errorMessage(request.error))}
        onChangeText={(text) => {
          setEmail(text);
          setProblem(undefined);
          if (request.isError) request.reset();
        }}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button
        label={wentUnanswered(request.error) ? "Try again" : "Continue"}
        loading={request.isPending}
        onPress={submit}
      />
      {demo && <SampleAccounts />}
    </>
  );
}
