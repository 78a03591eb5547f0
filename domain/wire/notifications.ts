import { z } from "zod";
import { MAX_PAGE_SIZE } from "@/domain/limits";
import { NOTIFICATION_KINDS, type NotificationKind } from "@/domain/notifications";
import { Id, Instant, pageOf, PageQuery } from "./common";
import type { RouteTable } from "./route";

export const Notification = z.object({
  id: Id,
  userId: Id,
  kind: z.enum(Object.keys(NOTIFICATION_KINDS) as NotificationKind[]),
  refId: Id,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: Instant,
});
export type Notification = z.infer<typeof Notification>;

export const notificationRoutes = {
  "GET /notifications": {
    summary: "The caller's notifications, newest first",
    access: "signedIn",
    query: PageQuery,
    response: pageOf(Notification).extend({ unreadCount: z.int() }),
  },
  "POST /notifications/read": {
    summary: "Mark some notifications read, or all of them",
    access: "signedIn",
    body: z.object({ ids: z.array(Id).max(MAX_PAGE_SIZE).optional() }),
    response: z.object({ unreadCount: z.int() }),
  },
} satisfies RouteTable;
