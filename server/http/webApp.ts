import { extname, join } from "node:path";
import type { Request, RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import { routes } from "@/domain/wire";
import { packageRoot } from "@/server/paths";

const webFolder = join(packageRoot, "dist/web");

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
/** The links that people share, which chat apps and mail scanners fetch without asking for HTML. */
const SHARED_ROOTS = ["vendor", "booking", "chat"];

const rootOf = (path: string) => path.split("/")[1]?.toLowerCase() ?? "";
const apiRoots = new Set(Object.keys(routes).map(rootOf));

const isScreen = ({ path, headers }: Request) =>
  !extname(path) && (SHARED_ROOTS.includes(rootOf(path)) || headers.accept?.includes("text/html"));

/** Serves the web build, with its one page for every screen. The API's paths pass through. */
export function webApp(): RequestHandler {
  const files = expressStaticGzip(webFolder, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      redirect: false,
      setHeaders(res, file) {
        const forever = "public, max-age=31536000, immutable";
        res.setHeader("Cache-Control", HASHED_NAME.test(file) ? forever : "no-cache");
      },
    },
  });
  return (req, res, next) => {
    if (!["GET", "HEAD"].includes(req.method) || apiRoots.has(rootOf(req.path))) return next();
    if (isScreen(req)) req.url = "/index.html";
    files(req, res, (error?: unknown) => {
      res.removeHeader("Content-Encoding");
      next(error);
    });
  };
}
