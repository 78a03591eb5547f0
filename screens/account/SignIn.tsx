import { useState } from "react";
import { CodeStep } from "@/components/account/signIn/CodeStep";
import { EmailStep } from "@/components/account/signIn/EmailStep";
import { LegalLinks } from "@/components/account/signIn/LegalLinks";
import { ProfileStep } from "@/components/account/signIn/ProfileStep";
import { Page } from "@/components/ui";
import { stopAwaitingCode, useAwaitedCode } from "@/stores/awaitedCode";
import { useSession } from "@/stores/session";

/** Email, then the code, and for a new account a role and a name. */
export function SignIn() {
  const isNewAccount = useSession((session) => session.user !== null);
  const sentTo = useAwaitedCode(({ email }) => email);
  const [lastEmail, setLastEmail] = useState("");
  if (sentTo && sentTo !== lastEmail) setLastEmail(sentTo);

  return (
    <Page>
      {isNewAccount ? (
        <ProfileStep />
      ) : sentTo ? (
        <CodeStep email={sentTo} onBack={stopAwaitingCode} />
      ) : (
        <EmailStep initialEmail={lastEmail} />
      )}
      <LegalLinks />
    </Page>
  );
}
