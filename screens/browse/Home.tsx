import { Page, Text } from "@/components/ui";

export function Home() {
  return (
    <Page>
      <Text>Home</Text>
    </Page>
  );
}
