import { MediaViewer } from "@/components/media/MediaViewer";
import type { MessageRow } from "./rows";

interface Props {
  /** Newest first. */
  rows: MessageRow[];
  openId?: string;
  onClose: () => void;
}

/** The viewer, paging through the thread's pictures in the order sent. */
export function ThreadPictures({ rows, openId, onClose }: Props) {
  const items = rows
    .flatMap(({ id, stored, erased, body }) =>
      stored?.image && !erased ? { ...stored.image, id, caption: body } : [],
    )
    .reverse();
  const index = items.findIndex(({ id }) => id === openId);
  return <MediaViewer savable items={items} openAt={index < 0 ? null : index} onClose={onClose} />;
}
