import { Page, Text } from "@/components/ui";

export function Chats() {
  return (
    <Page>
      <Text>Chats</Text>
    </Page>
  );
}
