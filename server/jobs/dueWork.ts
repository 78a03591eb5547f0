import { expiredSignIns } from "@/server/auth/sweep";
import { videoConversions } from "@/server/media/conversion";
import { mediaSweep } from "@/server/media/sweep";
import type { DueWork } from "./runner";

export const dueWork: DueWork[] = [expiredSignIns, videoConversions, mediaSweep];
