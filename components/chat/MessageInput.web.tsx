import { useLayoutEffect } from "react";
import { TextInput } from "react-native";
import type { MessageInputProps } from "./MessageInput";

/** A textarea does not grow by itself. Enter sends, and Shift+Enter breaks the line. */
export function MessageInput({ inputRef, onEnter, ...props }: MessageInputProps) {
  useLayoutEffect(() => {
    const area = inputRef.current as unknown as HTMLTextAreaElement;
    area.style.height = "auto";
    if (area.scrollHeight > 0) area.style.height = `${area.scrollHeight}px`;
  }, [inputRef, props.value]);

  return (
    <TextInput
      ref={inputRef}
      multiline
      numberOfLines={1}
      enterKeyHint="send"
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        // Enter also picks a word in an input method, which Safari marks only by code 229.
        if (key !== "Enter" || shiftKey || isComposing || keyCode === 229) return;
        event.preventDefault();
        onEnter();
      }}
      {...props}
    />
  );
}
