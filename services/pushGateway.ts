import type { Notification } from "@/domain/wire/notifications";

/** How notifications reach this device. A push vendor's version would take the local one's place. */
export interface PushGateway {
  /** Starts delivery for whoever the token stands for. */
  register(token: string): void;
  /** Returns the function that stops listening. */
  onReceive(listener: (notification: Notification) => void): () => void;
}

/** Raises what is new in the in-app list, so it works only while the app is running. */
export class LocalPushGateway implements PushGateway {
  private readonly listeners = new Set<(notification: Notification) => void>();
  private token: string | undefined;
  private seen: Set<string> | undefined;

  register(token: string) {
    this.token = token;
    this.seen = undefined;
  }

  onReceive(listener: (notification: Notification) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Takes the newest page of the list. The first one after `register` is old news. */
  review(newestFirst: Notification[]) {
    if (!this.token) return;
    const { seen } = this;
    const stamp = ({ id, createdAt }: Notification) => `${id}/${createdAt}`;
    this.seen = new Set([...(seen ?? []), ...newestFirst.map(stamp)]);
    if (!seen) return;
    const news = newestFirst.filter((each) => !each.read && !seen.has(stamp(each)));
    for (const notification of news.reverse()) {
      this.listeners.forEach((listener) => listener(notification));
    }
  }
}
