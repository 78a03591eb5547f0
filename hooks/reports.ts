import { MAX_LENGTH } from "@/domain/limits";
import { REPORT_LABELS, type ReportKind } from "@/domain/moderation";
import { api } from "@/services/api";
import { promptReason } from "@/stores/dialog";
import { toast } from "@/stores/toast";

/** Asks what is wrong and tells the admins. Resolves to whether the report was sent. */
async function report({ kind, refId }: { kind: ReportKind; refId: string }) {
  const sharesMessages = kind === "thread" || kind === "message";
  const reason = await promptReason({
    title: `Report this ${REPORT_LABELS[kind]}`,
    message: sharesMessages
      ? "Lineup's admins will read what you report. The other person isn't told."
      : "Lineup's admins will take a look. The other person isn't told who reported it.",
    label: "What's wrong?",
    maxLength: MAX_LENGTH.reason,
    confirmLabel: "Send report",
    action: (text) => api("POST /reports", { body: { kind, refId, reason: text } }),
  });
  if (reason !== null) toast("Report sent. Thank you.");
  return reason !== null;
}

export const useReport = () => report;
