import { iso, MINUTE } from "@/domain/time";
import { TEST_NOW } from "./fakeApi";

/** From Vera, a minute ago. */
export const testMessage = (seq, body, changes = {}) => ({
  id: `m${seq}`,
  threadId: "t1",
  seq,
  senderId: "vera",
  body,
  imageUrl: null,
  image: null,
  erased: false,
  sentAt: iso(TEST_NOW - MINUTE),
  readAt: null,
  ...changes,
});

/** The signed-in surfer's thread with Vera. */
export const testThread = (changes = {}) => ({
  id: "t1",
  surferId: "me",
  vendorId: "vera",
  peer: { id: "vera", displayName: "Vera Vendor", avatarUrl: null },
  lastMessage: testMessage(1, "Hello"),
  lastMessageAt: iso(TEST_NOW - MINUTE),
  unreadCount: 0,
  readSeq: 1,
  peerReadSeq: 0,
  closed: null,
  vendorVisible: true,
  ...changes,
});
