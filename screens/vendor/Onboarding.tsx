import { Page, Text } from "@/components/ui";

export function Onboarding() {
  return (
    <Page>
      <Text>Onboarding</Text>
    </Page>
  );
}
