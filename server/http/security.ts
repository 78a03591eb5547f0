import type { Request } from "express";
import helmet from "helmet";
import type { Settings } from "@/server/settings";

/** Headers that only mean something over HTTPS are left off a demo, which a LAN reaches without it. */
export function securityHeaders({ publicUrl }: Settings) {
  const https = publicUrl?.startsWith("https:") ?? false;
  // Picked files are previewed, and queued chat pictures read back, through blob: and data: URLs.
  const ownFiles = ["'self'", "blob:", "data:"];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ownFiles,
        mediaSrc: ownFiles,
        connectSrc: ownFiles,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https && { policy: "same-origin-allow-popups" },
    originAgentCluster: https,
    // Nothing is unlocked by a cookie, so another origin that embeds a file learns nothing by it.
    crossOriginResourcePolicy: { policy: "cross-origin" },
    xFrameOptions: { action: "deny" },
  });
}

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_HOST = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])(:\d+)?$/i;
const PROXY_HEADERS = ["forwarded", "via", "x-forwarded-for", "x-forwarded-host", "x-real-ip"];

/**
 * Whether a program on this machine is calling for itself. A local proxy, or a browser showing
 * another site's page, also connects from loopback, but does so for someone else.
 */
export function isLocalCaller({ socket, headers }: Request) {
  const { host = "", origin, "sec-fetch-site": site = "none" } = headers;
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? "") &&
    LOOPBACK_HOST.test(host) &&
    !PROXY_HEADERS.some((name) => name in headers) &&
    (origin === undefined || origin === `http://${host}`) &&
    (site === "none" || site === "same-origin")
  );
}
