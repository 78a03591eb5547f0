import { Page, Text } from "@/components/ui";

export function MoveSession() {
  return (
    <Page>
      <Text>MoveSession</Text>
    </Page>
  );
}
