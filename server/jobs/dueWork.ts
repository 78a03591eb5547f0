import { expiredSignIns } from "@/server/auth/sweep";
import type { DueWork } from "./runner";

export const dueWork: DueWork[] = [expiredSignIns];
