import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { demoOn, sharedPostgres, socketTo } from "@/e2e/testing/system";
import { visibleVendor } from "@/e2e/testing/vendors";
import { allMessages } from "@/server/chat/testing/talk";
import { catchUp, hasGap, merge } from "@/services/chat/history";
import { Outbox } from "@/services/chat/outbox";
import { memoryDevice } from "@/services/chat/testing/inProcess";
import { socketTransport } from "@/services/chat/transport";

const SEED = 20270106;
const MESSAGES = 1000;
const postgres = sharedPostgres();

/** The app's outbox and history on a real socket, with faults that a test can order. */
function phone(server, user, threadId) {
  const device = memoryDevice();
  const state = { history: [], waiting: [], typed: [], acksToLose: 0, sendsToLose: 0 };
  let socket, outbox;

  const fetchMessages = async (query) =>
    (await user.get(`/threads/${threadId}/messages?${new URLSearchParams(query)}`)).items;
  // A fetch that the server's restart cuts off is repeated on connecting.
  const fetchMissed = () =>
    catchUp(() => state.history, fetchMessages).then(
      (history) => (state.history = history),
      () => undefined,
    );
  function take(message) {
    state.history = merge(state.history, [message]);
    if (hasGap(state.history)) void fetchMissed();
  }
  const lose = (what) => state[what] > 0 && (state[what] -= 1) >= 0;

  function launch() {
    socket = socketTo(server, user, { reconnectionDelay: 20, reconnectionDelayMax: 200 });
    socket.on("connect", fetchMissed).on("message:new", take);
    const real = socketTransport(socket);
    outbox = new Outbox({
      ...device,
      transport: {
        ...real,
        send: (message) => lose("sendsToLose") || real.send(message),
        listen: ({ ack, connect }) =>
          real.listen({ connect, ack: (answer) => lose("acksToLose") || ack(answer) }),
      },
      waitsMs: [50, 200, 1000, 5000],
      onChange: (waiting) => (state.waiting = waiting),
      onDelivered: take,
    });
  }
  const quit = () => Promise.all([outbox.stop(), socket.close()]);
  launch();
  onTestFinished(quit);

  return Object.assign(state, {
    id: user.id,
    type(body) {
      state.typed.push(body);
      return outbox.add({ id: randomUUID(), threadId, body, queuedAt: 0 });
    },
    nothing: () => undefined,
    drop: () => socket.io.engine.close(),
    loseAck: () => (state.acksToLose += 1),
    loseSend: () => (state.sendsToLose += 1),
    restart: () => quit().then(launch),
  });
}

test("1,000 messages cross drops, lost acks and restarts: none lost or doubled, one order", async () => {
  const storage = await postgres.newStorage();
  let server = await demoOn(storage);
  const [surfer, vendor] = [await server.newSurfer(), await visibleVendor(server)];
  const { id: threadId } = await surfer.post("/threads", { vendorId: vendor.id });
  const phones = [surfer, vendor].map((user) => phone(server, user, threadId));
  const faults = ["drop", "loseAck", "loseSend", "restart", ...Array(36).fill("nothing")];
  const step = fc.record({ side: fc.nat(1), fault: fc.constantFrom(...faults) });
  const script = fc.sample(fc.noBias(step), { seed: SEED, numRuns: MESSAGES });
  const until = (check) => vi.waitFor(check, { timeout: 120_000, interval: 5 });

  for (const [number, { side, fault }] of script.entries()) {
    await phones[side].type(`#${number}`);
    // Keeps the faults in step with the traffic, so that they strike messages on their way.
    await until(() => expect(phones[side].waiting.length).toBeLessThan(5));
    await phones[side][fault]();
    if (number % 300 === 299) {
      await server.stop("SIGKILL");
      server = await demoOn({ ...storage, PORT: server.port });
    }
  }

  await until(() => expect(phones.flatMap(({ waiting }) => waiting)).toEqual([]));
  const stored = await allMessages(surfer, threadId);
  expect(stored.map(({ seq }) => seq)).toEqual(script.map((_, index) => index + 1));
  for (const one of phones) {
    const sent = stored.filter(({ senderId }) => senderId === one.id);
    expect(sent.map(({ body }) => body)).toEqual(one.typed);
    const ids = (messages) => messages.map(({ id }) => id);
    await until(() => expect(ids(one.history)).toEqual(ids(stored)));
  }
}, 600_000);
