import { setStringAsync } from "expo-clipboard";
import { Notice, Row, RowGroup, Sheet } from "@/components/ui";
import { discardMessage, retryMessage } from "@/stores/chat";
import { report } from "@/stores/report";
import { toast } from "@/stores/toast";
import { hasOptions, isDiscardable, type MessageRow } from "./rows";
import { sheetChoice } from "./sheetChoice";

async function copy(text: string) {
  if (await setStringAsync(text).catch(() => false)) toast("Copied");
  else toast("That couldn't be copied.", "error");
}

/** What can be done with one message. Draws nothing without one. */
export function MessageOptions({ row, onClose }: { row?: MessageRow; onClose: () => void }) {
  if (!row || !hasOptions(row)) return null;
  const { id, body, outgoing, delivery } = row;
  const choice = (action: () => unknown) => sheetChoice(onClose, action);

  return (
    <Sheet visible title={outgoing?.failure ? "Not sent" : "Message"} onClose={onClose}>
      {outgoing?.failure && <Notice tone="error" message={outgoing.failure} />}
      <RowGroup>
        {outgoing?.failure && (
          <Row icon="refresh-cw" title="Try again" {...choice(() => retryMessage(id))} />
        )}
        {body !== "" && <Row icon="copy" title="Copy" {...choice(() => copy(body))} />}
        {!delivery && (
          <Row
            icon="flag"
            title="Report"
            {...choice(() => report({ kind: "message", refId: id }))}
          />
        )}
        {isDiscardable(row) && (
          <Row destructive icon="trash-2" title="Discard" {...choice(() => discardMessage(id))} />
        )}
      </RowGroup>
    </Sheet>
  );
}
