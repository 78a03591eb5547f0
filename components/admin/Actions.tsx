import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { space } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import { promptReason } from "@/stores/dialog";
import { toast } from "@/stores/toast";

export interface Action {
  label: string;
  variant?: "primary" | "secondary" | "destructive";
  question: string;
  /** What will happen, said before it does. */
  effect: string;
  reasonRequired?: boolean;
  run: (reason: string) => Promise<unknown>;
  /** Shown afterwards. */
  done?: string;
}

async function ask({ label, variant, question, effect, reasonRequired, run, done }: Action) {
  const reason = await promptReason({
    title: question,
    message: effect,
    label: reasonRequired ? "Reason" : "Reason (optional)",
    optional: !reasonRequired,
    maxLength: MAX_LENGTH.reason,
    confirmLabel: label,
    cancelLabel: "Not now",
    destructive: variant === "destructive",
    action: run,
  });
  if (reason !== null && done) toast(done);
}

/** A row of an admin's buttons. Each says what it will do, and asks why, for the record. */
export function Actions({ actions, about }: { actions: Action[]; about?: string }) {
  if (actions.length === 0) return null;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          compact
          needsNetwork
          label={action.label}
          aria-label={about && `${action.label} ${about}`}
          variant={action.variant ?? "secondary"}
          style={styles.button}
          onPress={() => ask(action)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
