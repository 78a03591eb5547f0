import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Modal, Platform } from "react-native";
import type { MediaItem } from "@/components/media/item";
import { IconButton, type IconName } from "@/components/ui";
import { SaveButton } from "./SaveButton";
import { Stage } from "./Stage";

export interface ViewerProps<Item> {
  items: Item[];
  /** The index to open at, or null while the viewer is closed. */
  openAt: number | null;
  onClose: () => void;
  /** Offers the full-size file. */
  savable?: boolean;
  /** One more button, such as Report. The viewer closes first, so it may open a dialog. */
  action?: { icon: IconName; label: string; onPress: (item: Item) => void };
}

export function Viewer<Item extends MediaItem>(props: ViewerProps<Item>) {
  return props.openAt === null ? null : <OpenViewer {...props} openAt={props.openAt} />;
}

function OpenViewer<Item extends MediaItem>(props: ViewerProps<Item> & { openAt: number }) {
  const { items, openAt, onClose, savable, action } = props;
  // Held by id, so that a list that changes underneath doesn't change what is on show.
  const [shownId, setShownId] = useState(items[openAt]?.mediaId);
  const [leaving, setLeaving] = useState(false);
  const item = items.find(({ mediaId }) => mediaId === shownId);

  // What is on show can be withdrawn or deleted.
  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);
  if (!item) return null;

  const act = () => {
    onClose();
    action?.onPress(item);
  };

  return (
    <Modal
      aria-label="Media viewer"
      visible={!leaving}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={leaving ? act : undefined}
    >
      <StatusBar style="light" />
      <Stage
        items={items}
        item={item}
        onIndex={(index) => setShownId(items[index]?.mediaId)}
        onClose={onClose}
        actions={
          <>
            {savable && <SaveButton key={item.mediaId} item={item} />}
            {action && (
              <IconButton
                variant="overlay"
                icon={action.icon}
                label={action.label}
                // iOS can't present a dialog until this modal has gone.
                onPress={Platform.OS === "ios" ? () => setLeaving(true) : act}
              />
            )}
          </>
        }
      />
    </Modal>
  );
}
