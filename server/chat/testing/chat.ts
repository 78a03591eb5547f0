import { newVendor } from "@/server/testing/market";
import { device } from "./talk";

/** A surfer, Sam, and a vendor, Vera, each with a device in the thread between them. */
export async function newChat(server, { surfer = undefined, ...profile } = {}) {
  surfer ??= await server.newSurfer();
  const vendor = await newVendor(server, profile);
  const { id: threadId } = await surfer.post("/threads", { vendorId: vendor.id });
  const [sam, vera] = await Promise.all(
    [surfer, vendor].map((user) => device(server, user, threadId)),
  );
  return { surfer, vendor, threadId, sam, vera };
}
