import { useState, type Ref } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { font, textStyles } from "@/constants/type";
import { makeStyles, usePalette } from "@/hooks/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter against this many characters. Typing past it is marked, never cut off. */
  limit?: number;
  ref?: Ref<TextInput>;
}

// In a browser, a box would keep its height as text is added, and Enter would take the focus away.
const inBrowsers = Platform.select<{ grows?: object; keepsFocus?: TextInputProps }>({
  web: { grows: { fieldSizing: "content" }, keepsFocus: { blurOnSubmit: false } },
});

export function Field({ label, error, hint, limit, style, onFocus, onBlur, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const length = [...input.value.trim()].length;

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        selectionColor={palette.gold}
        maxFontSizeMultiplier={1.6}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && [styles.multiline, inBrowsers?.grows],
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inBrowsers?.keepsFocus}
        {...input}
      />
      {Boolean(error || hint || limit) && (
        <View style={styles.foot}>
          <View style={styles.grow}>
            {error ? (
              <FieldError message={error} />
            ) : hint ? (
              <Text variant="small" color="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {limit !== undefined && (
            <Text variant="small" color={length > limit ? "error" : "muted"}>
              {length}/{limit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={14} color="error" style={styles.errorIcon} />
      <Text variant="small" color="error" style={styles.grow}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  field: { gap: 6 },
  input: {
    fontFamily: font.regular,
    fontSize: textStyles.body.fontSize,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingTop: 12, paddingBottom: 12, textAlignVertical: "top" },
  focused: { borderColor: palette.goldText },
  invalid: { borderColor: palette.error },
  foot: { flexDirection: "row", gap: space.sm },
  grow: { flex: 1 },
  error: { flexDirection: "row", gap: 6 },
  errorIcon: { marginTop: 2 },
}));
