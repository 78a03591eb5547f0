import { adminHandlers } from "./admin/routes";
import { authHandlers } from "./auth/routes";
import { beachHandlers } from "./beaches/routes";
import type { Handlers } from "./http/handler";
import { notificationHandlers } from "./notifications/routes";
import { paymentHandlers } from "./payments/routes";

/** The routes that both modes serve. */
export const handlers: Handlers = {
  ...adminHandlers,
  ...authHandlers,
  ...beachHandlers,
  ...notificationHandlers,
  ...paymentHandlers,
};
