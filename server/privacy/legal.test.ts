import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { sharedTestServer } from "@/server/testing/server";

const server = sharedTestServer();

test.each(["terms", "privacy"])(
  "anyone can read the %s page, or the operator's own",
  async (name) => {
    const ours = await server.anonymous.request("GET", `/legal/${name}`);
    expect(ours.headers.get("content-type")).toContain("text/html");
    expect(ours.body).toContain("support@example.com");

    await writeFile(join(server.ctx.settings.dataDir, `${name}.html`), `<h1>Our ${name}</h1>`);
    expect(await server.anonymous.get(`/legal/${name}`)).toBe(`<h1>Our ${name}</h1>`);
  },
);
