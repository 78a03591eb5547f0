import { Page, Text } from "@/components/ui";

export function ChatThread() {
  return (
    <Page>
      <Text>ChatThread</Text>
    </Page>
  );
}
