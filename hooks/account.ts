import { api } from "@/services/api";
import { endSession } from "@/stores/session";
import { toast } from "@/stores/toast";

/** The server ends every sign-in itself, so this device has only to forget the person. */
export async function deleteAccount(choices: { eraseReviews: boolean }) {
  await api("DELETE /me", { body: choices });
  await endSession();
  toast("Your account has been deleted");
}
