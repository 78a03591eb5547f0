import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { askBeforeUnload } from "@/services/unload";
import { confirm } from "@/stores/dialog";

export const confirmDiscard = () =>
  confirm({
    title: "Discard your changes?",
    message: "They haven't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });

/** While `unsaved`, asks before the screen is left or the browser's tab is closed. */
export function useUnsavedGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);
}
