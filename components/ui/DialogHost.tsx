import { useState } from "react";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { useDialog, type OpenDialog } from "@/stores/dialog";
import { errorMessage } from "@/utils/errors";
import { Backdrop } from "./Backdrop";
import { Button } from "./Button";
import { Field } from "./Field";
import { KeyboardAvoidingView } from "./keyboard";
import { Notice } from "./Notice";
import { Text } from "./Text";

/** Draws the dialog that `confirm` or `promptReason` opened. */
export function DialogHost() {
  const open = useDialog((state) => state.open);
  return open && <Dialog key={open.id} dialog={open} />;
}

function Dialog({ dialog }: { dialog: OpenDialog }) {
  const { title, message, field, action, settle } = dialog;
  const styles = useStyles();
  const [text, setText] = useState("");
  const [textProblem, setTextProblem] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const limit = field?.maxLength ?? 500;

  async function submit() {
    const typed = text.trim();
    if (field && !field.optional && typed === "") return setTextProblem("Write a few words.");
    if ([...typed].length > limit) return setTextProblem(`Use ${limit} characters or fewer.`);
    setBusy(true);
    try {
      if (action) await action(typed);
      settle(typed);
    } catch (error) {
      setFailure(errorMessage(error));
      setBusy(false);
    }
  }

  // A stray tap or key must not discard typed text, or hide an action that is under way.
  const dismiss = () => {
    if (!busy && text === "") settle(null);
  };

  const content = (
    <>
      <Backdrop onPress={dismiss} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.group}>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {message ? <Text color="muted">{message}</Text> : null}
            </View>
            {field && (
              <Field
                multiline
                autoFocus
                label={field.label}
                placeholder={field.placeholder}
                limit={limit}
                value={text}
                error={textProblem}
                onChangeText={(next) => {
                  setText(next);
                  setTextProblem(undefined);
                }}
              />
            )}
            {failure ? <Notice tone="error" message={failure} /> : null}
            <View style={styles.group}>
              <Button
                label={dialog.confirmLabel}
                variant={dialog.destructive ? "destructive" : "primary"}
                loading={busy}
                onPress={submit}
              />
              <Button
                label={dialog.cancelLabel ?? "Cancel"}
                variant="secondary"
                disabled={busy}
                onPress={() => settle(null)}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </>
  );

  // iOS refuses to present a Modal from the root while a sheet or a modal screen is up.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      {content}
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  panel: {
    width: "88%",
    maxWidth: 400,
    maxHeight: "85%",
    borderRadius: radius.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: { padding: space.lg, gap: space.md },
  group: { gap: space.sm },
}));
