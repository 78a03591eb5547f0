import { adminHandlers } from "./admin/routes";
import { authHandlers } from "./auth/routes";
import { beachHandlers } from "./beaches/routes";
import { blockHandlers } from "./chat/blockRoutes";
import { chatHandlers } from "./chat/routes";
import { bookingHandlers } from "./bookings/routes";
import type { Handlers } from "./http/handler";
import { mediaHandlers } from "./media/routes";
import { notificationHandlers } from "./notifications/routes";
import { paymentHandlers } from "./payments/routes";
import { deletionHandlers } from "./privacy/deletion";
import { legalHandlers } from "./privacy/legal";
import { gridHandlers } from "./vendors/grid";
import { vendorHandlers } from "./vendors/routes";
import { slotHandlers } from "./vendors/slots";

/** The routes that both modes serve. */
export const handlers: Handlers = {
  ...adminHandlers,
  ...authHandlers,
  ...beachHandlers,
  ...gridHandlers,
  ...slotHandlers,
  ...vendorHandlers,
  ...bookingHandlers,
  ...mediaHandlers,
  ...blockHandlers,
  ...chatHandlers,
  ...notificationHandlers,
  ...paymentHandlers,
  ...deletionHandlers,
  ...legalHandlers,
};
