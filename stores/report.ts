import { MAX_LENGTH } from "@/domain/limits";
import { REPORT_LABELS, type ReportKind } from "@/domain/moderation";
import { api } from "@/services/api";
import { promptReason } from "./dialog";
import { toast } from "./toast";

/** Asks what is wrong and tells the admins. */
export async function report({ kind, refId }: { kind: ReportKind; refId: string }) {
  const sharesChat = kind === "thread" || kind === "user";
  const reason = await promptReason({
    title: `Report this ${REPORT_LABELS[kind]}`,
    message: sharesChat
      ? "Lineup's admins will read this person's latest messages to you. The person isn't told."
      : "Lineup's admins will take a look. Its author isn't told who reported it.",
    label: "What's wrong?",
    maxLength: MAX_LENGTH.reason,
    confirmLabel: "Send report",
    action: (text) => api("POST /reports", { body: { kind, refId, reason: text } }),
  });
  if (reason !== null) toast("Report sent. Thank you.");
}
