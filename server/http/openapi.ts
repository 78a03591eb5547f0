import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { routes, type RouteKey } from "@/domain/wire";
import { ErrorBody, Id } from "@/domain/wire/common";
import type { RouteSpec } from "@/domain/wire/route";
import { version } from "@/package.json";
import { splitKey } from "./mount";

const json = (schema: z.ZodType) => ({ "application/json": { schema } });
const uploadForm = {
  "multipart/form-data": { schema: z.object({ file: z.string().meta({ format: "binary" }) }) },
};

/** Describes the routes that this server mounts. `x-access` is each one's access rule. */
export function describeApi(keys: RouteKey[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" });
  for (const key of keys) {
    const { summary, access, params, query, body, upload, response }: RouteSpec = routes[key];
    const { method, path } = splitKey(key);
    const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
    const content = upload ? uploadForm : body && json(body);
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, "{$1}"),
      summary,
      "x-access": access,
      security: access === "public" || access === "loopback" ? [] : [{ bearer: [] }],
      request: {
        params: z.object({
          ...Object.fromEntries(names.map((name) => [name, Id])),
          ...params?.shape,
        }),
        query,
        body: content && { content },
      },
      responses: {
        200: {
          description: "Done",
          content:
            typeof response === "string" ? { [response]: { schema: z.string() } } : json(response),
        },
        default: { description: "Refused", content: json(ErrorBody) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Lineup", version },
  });
}
