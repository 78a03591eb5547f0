import { useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { FieldError, IconButton } from "@/components/ui";
import { size, space } from "@/constants/theme";
import { textStyles } from "@/constants/type";
import { MAX_LENGTH } from "@/domain/limits";
import { textProblem } from "@/domain/text";
import { chooseMedia } from "@/hooks/mediaPicker";
import { makeStyles, usePalette } from "@/hooks/theme";
import { fileProblem } from "@/services/uploadMedia";
import { sendMessage, tellTyping } from "@/stores/chat";
import { setDraft, useDrafts } from "@/stores/drafts";
import { toast } from "@/stores/toast";
import { MessageInput } from "./MessageInput";

const PICTURES_AT_ONCE = 10;

export function Composer({ threadId, onSend }: { threadId: string; onSend: () => void }) {
  const styles = useStyles();
  const palette = usePalette();
  const text = useDrafts((drafts) => drafts[threadId] ?? "");
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const problem = textProblem(text, MAX_LENGTH.message);
  const ready = text.trim() !== "" && !problem;

  function type(next: string) {
    setDraft(threadId, next);
    if (next.trim() !== "") tellTyping(threadId);
  }

  function send() {
    // Read from the store, so that a second tap before the next render sends nothing.
    const body = useDrafts.getState()[threadId]?.trim();
    if (!body || problem) return;
    sendMessage(threadId, body);
    setDraft(threadId, "");
    // In a browser the button has taken the focus, and with it a phone's keyboard.
    inputRef.current?.focus();
    onSend();
  }

  async function sendPictures() {
    for (const file of await chooseMedia({ limit: PICTURES_AT_ONCE })) {
      const refusal = fileProblem(file);
      if (refusal) toast(refusal, "error");
      else sendMessage(threadId, "", file);
      onSend();
    }
  }

  return (
    <View style={styles.composer}>
      {problem && <FieldError message={problem} />}
      <View style={styles.controls}>
        <IconButton icon="image" label="Add a photo" onPress={sendPictures} />
        <MessageInput
          inputRef={inputRef}
          aria-label="Message"
          aria-invalid={!!problem}
          placeholder="Message"
          placeholderTextColor={palette.muted}
          selectionColor={palette.gold}
          maxFontSizeMultiplier={1.6}
          value={text}
          onChangeText={type}
          onEnter={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused, !!problem && styles.invalid]}
        />
        <IconButton icon="arrow-up" label="Send" variant="gold" disabled={!ready} onPress={send} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  composer: { gap: space.sm, padding: space.sm, paddingRight: 12 },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 132,
    paddingHorizontal: space.md,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: size.target / 2,
    backgroundColor: palette.inset,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 1,
    outlineOffset: -1,
    outlineColor: palette.inset,
  },
  focused: { outlineColor: palette.goldText },
  invalid: { outlineColor: palette.error },
}));
