import { clear, createStore, del, get, set } from "idb-keyval";
import type { PictureShelf } from "./outbox";

// localStorage holds a few megabytes in all, so pictures go in IndexedDB.
const store = createStore("lineup-outbox", "pictures");

export const pictureShelf: PictureShelf = {
  // Bytes, because Safari's private windows refuse to store a Blob.
  keep: async (id, { blob }) => set(id, await blob?.arrayBuffer(), store),
  async find(id) {
    const bytes = await get<ArrayBuffer>(id, store);
    if (!bytes) return undefined;
    const blob = new Blob([bytes]);
    return { kind: "photo", name: "Photo", uri: URL.createObjectURL(blob), blob };
  },
  remove: (id) => del(id, store),
};

export const emptyPictureShelf = () => clear(store);
