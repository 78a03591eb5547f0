import { ApiError } from "@/utils/errors";
import { Outbox, UPLOAD_STALL_MS } from "./outbox";
import { readUnsent } from "./savedOutbox";
import { inProcessTransport, memoryDevice } from "./testing/inProcess";

const photo = { kind: "photo", name: "Photo", uri: "file:///wave.jpg" };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
let transport, device, upload, waiting;

function start() {
  const onChange = (next) => (waiting = next);
  const outbox = new Outbox({ transport, ...device, upload, onChange, onDelivered: jest.fn() });
  const add = (id, more = {}) => outbox.add({ id, threadId: "t", body: id, queuedAt: 0, ...more });
  return { outbox, add };
}
const stored = () => transport.stored.map(({ id }) => id).join("");

beforeEach(() => {
  jest.useFakeTimers();
  [transport, device] = [inProcessTransport(), memoryDevice()];
  upload = jest.fn(async () => ({ url: "/media/1" }));
});

it("sends nothing until it is saved", async () => {
  let finishSaving;
  device.storage.setItem = () => new Promise((resolve) => (finishSaving = resolve));
  void start().add("A");
  await pass();
  expect([waiting.length, stored()]).toEqual([1, ""]);
  finishSaving();
  await pass();
  expect(stored()).toBe("A");
});

it("still sends when storage is full", async () => {
  device.storage.setItem = () => Promise.reject(new Error("Full"));
  await start().add("A");
  expect(stored()).toBe("A");
});

it("keeps text and pictures in order through a restart, then forgets them", async () => {
  transport.connected = false;
  const { outbox, add } = start();
  await Promise.all([add("A"), add("B", { file: photo }), add("C")]);
  await outbox.stop();

  start();
  await pass();
  transport.reopen();
  await pass();

  expect(stored()).toBe("ABC");
  expect(transport.stored[1].imageUrl).toBe("/media/1");
  expect([waiting, await readUnsent(device.storage), device.pictures.size]).toEqual([[], [], 0]);
});

it("backs off while acks are lost, and holds the next message back", async () => {
  transport.acksToLose = 3;
  const { add } = start();
  await Promise.all([add("A"), add("B")]);
  const sent = () => transport.sent.map(({ id }) => id).join("");
  for (const [ms, expected] of [
    [2999, "A"],
    [1, "AA"],
    [5000, "AAA"],
    [10_000, "AAAAB"],
  ]) {
    await pass(ms);
    expect(sent()).toBe(expected);
  }
  expect(stored()).toBe("AB");
});

it("reopens a connection that only looks alive", async () => {
  transport.dead = true;
  await start().add("A");
  await pass(8000);
  expect([stored(), waiting]).toEqual(["A", []]);
});

it("waits out a busy server without failing", async () => {
  transport.errors = [{ status: 429 }, { status: 503 }];
  await start().add("A");
  await pass(8000);
  expect([stored(), waiting]).toEqual(["A", []]);
});

it("sets a refused message aside, through a restart, until it is retried", async () => {
  transport.errors = [{ status: 403, message: "Blocked." }];
  const first = start();
  await Promise.all([first.add("A"), first.add("B")]);
  await pass(60_000);
  await first.outbox.stop();
  const { outbox } = start();
  await pass(60_000);
  expect([stored(), waiting]).toMatchObject(["B", [{ id: "A", failure: "Blocked." }]]);

  outbox.retry("A");
  await pass();
  expect(stored()).toBe("BA");
});

it("restarts a stalled upload, which meanwhile holds up no other thread", async () => {
  upload.mockImplementationOnce((_file, { onProgress, signal }) => {
    onProgress(0.5);
    return new Promise((_, reject) => signal.addEventListener("abort", reject));
  });
  const { add } = start();
  await Promise.all([add("A", { file: photo }), add("B"), add("X", { threadId: "other" })]);
  await pass();
  expect([stored(), waiting[0].progress]).toEqual(["X", 0.5]);
  await pass(UPLOAD_STALL_MS + 3000);
  expect(stored()).toBe("XAB");
});

it("fails a picture that the server can't read, and discards it", async () => {
  upload.mockRejectedValue(new ApiError(415, "unreadable", "Not a picture."));
  const { outbox, add } = start();
  await add("A", { file: photo });
  await pass();
  expect(waiting).toMatchObject([{ failure: "Not a picture." }]);
  outbox.remove("A");
  await pass();
  expect([await readUnsent(device.storage), device.pictures.size]).toEqual([[], 0]);
});

it("keeps the messages of two tabs that share a storage", async () => {
  transport.connected = false;
  const [one, other] = [start(), start()];
  await one.add("A");
  await other.add("B");
  expect((await readUnsent(device.storage)).map(({ id }) => id)).toEqual(["A", "B"]);
});

it.each(["{", "null", '{"format":2,"messages":[{}]}'])("starts empty from %s", async (saved) => {
  await device.storage.setItem("outbox", saved);
  expect(await readUnsent(device.storage)).toEqual([]);
});
