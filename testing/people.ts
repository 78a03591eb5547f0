import { ALL_TOGGLES_ON } from "@/domain/notifications";
import type { User } from "@/domain/wire/account";

export const testUser = (changes: Partial<User> = {}): User => ({
  id: "me",
  email: "kai@example.com",
  displayName: "Kai Moana",
  avatarUrl: null,
  role: "surfer",
  skillLevel: null,
  notify: ALL_TOGGLES_ON,
  pushTokens: [],
  createdAt: "2027-01-01T00:00:00.000Z",
  ...changes,
});
