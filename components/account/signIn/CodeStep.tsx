import { useEffect, useState } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { Button, Field } from "@/components/ui";
import { font } from "@/constants/type";
import { DEMO_CODE } from "@/domain/demo";
import { useHealth } from "@/hooks/health";
import { useRequestCode, useVerifyCode } from "@/hooks/signIn";
import { awaitCode } from "@/stores/awaitedCode";
import { toast } from "@/stores/toast";
import { errorMessage, wentUnanswered } from "@/utils/errors";
import { Welcome } from "./Welcome";

const CODE_LENGTH = 6;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const [code, setCode] = useState("");
  const [incomplete, setIncomplete] = useState(false);
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const demo = useHealth()?.mode === "demo";
  const failure = verify.error ?? resend.error;

  // There is no navigator yet, so Android's Back would close the app.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);

  function submit() {
    setIncomplete(code.length < CODE_LENGTH);
    if (code.length < CODE_LENGTH || verify.isPending) return;
    resend.reset();
    verify.mutate({ email, code });
  }

  function sendAgain() {
    verify.reset();
    resend.mutate(email, {
      onSuccess() {
        awaitCode(email);
        toast("We sent a new code.");
      },
    });
  }

  return (
    <>
      <Welcome title="Enter your code" message={`Signing in as ${email}`} />
      <Field
        autoFocus
        label="Code"
        hint={
          demo
            ? `The demo sends no email. Use ${DEMO_CODE}.`
            : "It's in your inbox, or else in your spam folder."
        }
        value={code}
        error={incomplete ? `Enter all ${CODE_LENGTH} digits.` : failure && errorMessage(failure)}
        // A pasted code may come with spaces, so the input has no maxLength to cut it short.
        onChangeText={(text) => {
          setCode(text.replace(/\D/g, "").slice(0, CODE_LENGTH));
          setIncomplete(false);
          if (verify.isError) verify.reset();
        }}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label={wentUnanswered(verify.error) ? "Try again" : "Sign in"}
        loading={verify.isPending}
        onPress={submit}
      />
      <View style={styles.others}>
        <Button compact variant="plain" label="Change email" onPress={onBack} />
        <Button
          compact
          variant="plain"
          label="Send again"
          loading={resend.isPending}
          onPress={sendAgain}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: font.semibold,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: "center",
  },
  others: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
