import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { Button } from "@/components/ui";
import type { MediaView } from "@/domain/wire/media";
import { useUploadQueue } from "@/hooks/uploadQueue";
import { endSession } from "@/stores/session";
import { fakeMedia } from "@/testing/fakeMedia";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { UploadList } from "./UploadList";

const mockGuards = new Set();
jest.mock("@/services/unload", () => ({
  askBeforeUnload() {
    const stop = () => mockGuards.delete(stop);
    mockGuards.add(stop);
    return stop;
  },
}));

const attach = jest.fn(async (_media: MediaView) => {});
const attached = () => attach.mock.calls.map(([media]) => media.mediaId);

function Uploader() {
  const { queue, choose } = useUploadQueue("test", attach);
  return (
    <>
      <Button label="Add" onPress={() => choose({ videos: true, limit: 3 })} />
      <UploadList queue={queue} />
    </>
  );
}

/** The next upload reports 40% and then hangs until it is cancelled. */
const stallNextUpload = () =>
  fakeMedia.upload.mockImplementationOnce((_, { onProgress, signal }) => {
    onProgress?.({ bytesSent: 400, totalBytes: 1000 });
    return new Promise((_resolve, reject) => signal?.addEventListener("abort", reject));
  });

beforeEach(() => {
  jest.clearAllMocks();
  renderScreen(Uploader);
});

test("files upload in the order picked, up to the room that is left", async () => {
  fakeMedia.willPick("a.jpg", "b.mp4", "c.jpg", "d.jpg");
  await press("Add");
  await waitFor(() => expect(attached()).toEqual(["a.jpg", "b.mp4", "c.jpg"]));
  expect(screen.getByText("There’s only room for 3 more files.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Uploads")).toBeNull();
  expect(fakeMedia.upload.mock.lastCall?.[1]).toMatchObject({
    fieldName: "file",
    headers: { Authorization: "Bearer test-token" },
  });
});

test("cancelling one file lets the next go", async () => {
  stallNextUpload();
  fakeMedia.willPick("a.mp4", "b.jpg");
  await press("Add");
  expect(screen.getByText("40%")).toBeOnTheScreen();
  expect(screen.getByText("Waiting")).toBeOnTheScreen();

  await press("Cancel a.mp4");
  await waitFor(() => expect(attached()).toEqual(["b.jpg"]));
  expect(screen.queryByText("a.mp4")).toBeNull();
});

test("files past a limit are refused before they are sent", async () => {
  fakeMedia.willPick(
    { fileName: "180.mp4", duration: 180_000 },
    { fileName: "181.mp4", duration: 181_000 },
    { fileName: "big.jpg", fileSize: 15 * 1024 * 1024 + 1 },
  );
  await press("Add");
  await waitFor(() => expect(attached()).toEqual(["180.mp4"]));
  expect(fakeMedia.upload).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/up to 3 minutes/)).toBeOnTheScreen();
  expect(screen.getByText("Photos can be up to 15 MB.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Retry/ })).toBeNull();
});

test("a retry sends the file again only if the server never got it", async () => {
  fakeMedia.upload.mockRejectedValueOnce(new Error("Connection lost"));
  attach.mockRejectedValueOnce(new ApiError(409, "conflict", "The portfolio is full."));
  fakeMedia.willPick("a.jpg");
  await press("Add");
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();

  await press("Retry a.jpg");
  expect(await screen.findByText("The portfolio is full.")).toBeOnTheScreen();

  await press("Retry a.jpg");
  await waitFor(() => expect(screen.queryByText("a.jpg")).toBeNull());
  expect(fakeMedia.upload).toHaveBeenCalledTimes(2);
});

test("signing out stops what is uploading and sends nothing more", async () => {
  stallNextUpload();
  fakeMedia.willPick("a.mp4", "b.mp4");
  await press("Add");
  await act(() => endSession());
  expect(fakeMedia.upload.mock.calls.map(([, { signal }]) => signal?.aborted)).toEqual([true]);
});

test("a denied permission is explained, with a way to Settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  fakeMedia.willDenyAccess();
  await press("Add");
  expect(screen.getByText("Allow access to your photos")).toBeOnTheScreen();
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});

test("closing a browser's tab asks first, for as long as a file is on its way", async () => {
  stallNextUpload();
  fakeMedia.willPick("a.mp4");
  await press("Add");
  expect(mockGuards.size).toBe(1);
  await press("Cancel a.mp4");
  expect(mockGuards.size).toBe(0);
});
