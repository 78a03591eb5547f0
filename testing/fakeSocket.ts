import { EventEmitter } from "node:events";

/** Stands in for the Socket.IO connection. `emit` is a mock; `receive` plays the server. */
class FakeSocket {
  private readonly listeners = new EventEmitter();
  connected = false;
  active = false;
  emit = jest.fn();

  on(event: string, listener: (...payload: unknown[]) => void) {
    this.listeners.on(event, listener);
    return this;
  }

  off(event: string, listener: (...payload: unknown[]) => void) {
    this.listeners.off(event, listener);
    return this;
  }

  receive(event: string, ...payload: unknown[]) {
    this.listeners.emit(event, ...payload);
  }

  connect() {
    if (this.connected) return;
    this.connected = this.active = true;
    this.receive("connect");
  }

  disconnect() {
    if (!this.connected) return;
    this.connected = this.active = false;
    this.receive("disconnect", "io client disconnect");
  }
}

export const fakeSocket = new FakeSocket();
