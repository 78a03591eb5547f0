import type { Handlers } from "@/server/http/handler";
import { ownProfileHandlers } from "./ownProfile";
import { portfolioHandlers } from "./portfolio";
import { profileHandlers } from "./profile";
import { reviewHandlers } from "./reviews";
import { scheduleHandlers } from "./schedule";

export const vendorHandlers: Handlers = {
  ...profileHandlers,
  ...reviewHandlers,
  ...ownProfileHandlers,
  ...portfolioHandlers,
  ...scheduleHandlers,
};
