import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton, Notice, OfflineNotice, Page, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { OwnProfile } from "@/domain/wire/vendors";
import { confirmDiscard, useUnsavedGuard } from "@/hooks/unsaved";
import { errorMessage } from "@/utils/errors";

/** Where a form sits: among the steps of Onboarding, or alone in Edit Profile. */
export interface Flow {
  header?: ReactNode;
  onDone: () => void;
  /** Present in Onboarding, where a step can also be left for later. */
  steps?: {
    onBack?: () => void;
    /** Another screen has covered this form, which holds nothing worth keeping. */
    onSpent: () => void;
  };
}

export interface FormProps {
  profile: OwnProfile;
  flow: Flow;
}

/** What has been typed or chosen, and is not yet on the server. */
interface Draft {
  changed: boolean;
  /** What stops it from being saved, by the name of its field. */
  problems: Record<string, string | undefined>;
  save: () => Promise<unknown>;
}

interface Props {
  flow: Flow;
  title: string;
  hint: string;
  /** Absent where each change is saved as it is made. */
  draft?: Draft;
  /** The checklist still asks for this part. */
  missing?: boolean;
  /** Takes the place of the buttons for a while. */
  interlude?: ReactNode;
  /** `tried` turns true at the first attempt to save, when problems should start to show. */
  children: ReactNode | ((form: { tried: boolean; submit: () => void }) => ReactNode);
}

export function FormPage({ flow, title, hint, draft, missing, interlude, children }: Props) {
  const navigation = useNavigation();
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [exit, setExit] = useState<"onward" | "back">();
  const changed = draft?.changed ?? false;
  // The field may be scrolled out of sight, so its problem is also told beside the button.
  const problem = Object.entries(draft?.problems ?? {})
    .find(([, text]) => text)
    ?.join(": ");
  const onBack = flow.steps?.onBack;

  // Leaving waits for a render, so that the guard has stood down by then.
  useUnsavedGuard(changed && !exit);
  const leave = useEffectEvent(() => (exit === "back" ? onBack?.() : flow.onDone()));
  useEffect(() => {
    if (exit) leave();
  }, [exit]);
  // A browser's Forward covers a step without its buttons.
  const covered = useEffectEvent(() => {
    if (exit || (draft && !changed)) flow.steps?.onSpent();
  });
  useEffect(() => navigation.addListener("blur", () => covered()), [navigation]);

  async function save() {
    setTried(true);
    setFailure(undefined);
    if (problem) return false;
    if (!draft?.changed) return true;
    setSaving(true);
    const error = await draft.save().then(() => undefined, errorMessage);
    setSaving(false);
    setFailure(error);
    return error === undefined;
  }

  const skippable = flow.steps && missing && !changed;
  const submit = async () => (skippable || (await save())) && setExit("onward");
  const goBack = async () =>
    (!changed || (await save()) || (await confirmDiscard())) && setExit("back");
  const alone = draft ? "Save" : "Done";
  const message = failure ?? (tried ? problem : undefined);

  const footer = (
    <>
      {message && <Notice tone="error" message={message} />}
      <View style={styles.buttons}>
        {onBack && (
          <IconButton variant="inset" icon="arrow-left" label="Previous step" onPress={goBack} />
        )}
        <Button
          label={skippable ? "Skip for now" : flow.steps ? "Continue" : alone}
          variant={skippable ? "secondary" : "primary"}
          needsNetwork={changed}
          loading={saving}
          onPress={submit}
          style={styles.grow}
        />
      </View>
    </>
  );

  return (
    <Page header={flow.header} footer={interlude || footer}>
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text color="muted">{hint}</Text>
      </View>
      <OfflineNotice to="save changes" />
      {typeof children === "function" ? children({ tried, submit }) : children}
    </Page>
  );
}

const styles = StyleSheet.create({
  titles: { gap: space.xs },
  buttons: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
});
