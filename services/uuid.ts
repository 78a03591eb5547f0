import { getRandomBytes } from "expo-crypto";

/** A version 4 uuid. `randomUUID` needs a secure context, which plain HTTP on a LAN is not. */
export function uuid() {
  const hex = Array.from(getRandomBytes(16), (byte, index) => {
    const stamped = index === 6 ? (byte & 0x0f) | 0x40 : index === 8 ? (byte & 0x3f) | 0x80 : byte;
    return stamped.toString(16).padStart(2, "0");
  }).join("");
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
