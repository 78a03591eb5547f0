import { useState } from "react";
import { SignIn } from "@/screens/account/SignIn";
import { useSession } from "@/stores/session";
import { SignedIn } from "./SignedIn";

/** Shows Sign in until there is an account with a role, and then the app. */
export function Gate() {
  const user = useSession((session) => session.user);
  const [newcomerId, setNewcomerId] = useState<string>();
  if (user && !user.role && user.id !== newcomerId) setNewcomerId(user.id);
  if (!user && newcomerId) setNewcomerId(undefined);

  if (!user?.role) return <SignIn />;
  return <SignedIn key={user.id} newVendor={user.role === "vendor" && user.id === newcomerId} />;
}
