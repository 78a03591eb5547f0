import type { Handlers } from "@/server/http/handler";
import { vendorQueueHandlers } from "./vendors";

export const adminHandlers: Handlers = { ...vendorQueueHandlers };
