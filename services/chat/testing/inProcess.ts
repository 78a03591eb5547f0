import { EventEmitter } from "node:events";

/** The stand-in for Socket.IO: an emitter that stores each id once and echoes an ack. */
export function inProcessTransport() {
  const events = new EventEmitter();
  const transport = {
    connected: true,
    /** Looks connected and carries nothing, until it is reopened. */
    dead: false,
    acksToLose: 0,
    /** Errors to answer the next sends with. */
    errors: [],
    sent: [],
    stored: [],
    looksConnected: () => transport.connected,
    send(send) {
      transport.sent.push(send);
      if (transport.dead) return;
      const error = transport.errors.shift();
      let message = transport.stored.find(({ id }) => id === send.id);
      if (!error && !message) transport.stored.push((message = send));
      if (transport.acksToLose > 0) return void (transport.acksToLose -= 1);
      const ack = error ? { id: send.id, error } : { id: send.id, message };
      void Promise.resolve().then(() => events.emit("ack", ack));
    },
    listen({ ack, connect }) {
      events.on("ack", ack).on("connect", connect);
      return () => events.off("ack", ack).off("connect", connect);
    },
    reopen() {
      Object.assign(transport, { connected: true, dead: false });
      events.emit("connect");
    },
  };
  return transport;
}

/** A device's storage, which outlasts any one outbox. */
export function memoryDevice() {
  const [values, pictures] = [new Map(), new Map()];
  return {
    pictures,
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
    },
    shelf: {
      keep: async (id, file) => void pictures.set(id, file),
      find: async (id) => pictures.get(id),
      remove: async (id) => void pictures.delete(id),
    },
  };
}
