import { Directory, File, Paths } from "expo-file-system";
import type { PictureShelf } from "./outbox";

// The picker's copy is in a cache that the system may empty. Paths are worked out on each use,
// because iOS moves the app's folder when the app is updated.
const folder = () => new Directory(Paths.document, "outbox");
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const pictureShelf: PictureShelf = {
  async keep(id, { uri }) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(id));
  },
  async find(id) {
    const { exists, uri } = fileOf(id);
    return exists ? { kind: "photo", name: "Photo", uri } : undefined;
  },
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};

export async function emptyPictureShelf() {
  if (folder().exists) folder().delete();
}
