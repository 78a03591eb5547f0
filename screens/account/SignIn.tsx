import { useState } from "react";
import { CodeStep } from "@/components/account/signIn/CodeStep";
import { EmailStep } from "@/components/account/signIn/EmailStep";
import { LegalLinks } from "@/components/account/signIn/LegalLinks";
import { ProfileStep } from "@/components/account/signIn/ProfileStep";
import { Page } from "@/components/ui";
import { useSession } from "@/stores/session";

/** Email, then the code, and for a new account a role and a name. */
export function SignIn() {
  const isNewAccount = useSession((session) => session.user !== null);
  const [email, setEmail] = useState("");
  const [codeSent, setCodeSent] = useState(false);
  if (isNewAccount && codeSent) setCodeSent(false);

  return (
    <Page>
      {isNewAccount ? (
        <ProfileStep />
      ) : codeSent ? (
        <CodeStep email={email} onBack={() => setCodeSent(false)} />
      ) : (
        <EmailStep
          initialEmail={email}
          onSent={(sentTo) => {
            setEmail(sentTo);
            setCodeSent(true);
          }}
        />
      )}
      <LegalLinks />
    </Page>
  );
}
