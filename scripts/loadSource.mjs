import { createRequire } from "node:module";
import { join } from "node:path";
import { compileFunction } from "node:vm";

import { buildSync } from "esbuild";

/** The exports of one of the app's TypeScript modules, for scripts that run in plain Node. */
export function loadSource(path) {
  const { outputFiles } = buildSync({
    entryPoints: [path],
    bundle: true,
    write: false,
    platform: "node",
    alias: { "@": "." },
  });
  const module = { exports: {} };
  compileFunction(outputFiles[0].text, ["module", "require"])(
    module,
    createRequire(join(process.cwd(), path)),
  );
  return module.exports;
}
