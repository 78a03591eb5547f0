import { Page, Text } from "@/components/ui";

export function SignIn() {
  return (
    <Page>
      <Text>SignIn</Text>
    </Page>
  );
}
