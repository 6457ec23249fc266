// Runs after `expo export`: adds the service worker, then the compressed copies that the server sends as they are.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { generateSW } from "workbox-build";

const dist = join(import.meta.dirname, "../dist");

const { warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ["**/*"],
  // Workbox leaves out "node_modules" by default, which is in the path of every exported font. The toast library
  // brings a dozen icon fonts that the app never shows.
  globIgnores: ["metadata.json", "**/*.{br,gz,map}", "**/Fonts/!(Ionicons.*)"],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  swDest: join(dist, "sw.js"),
  inlineWorkboxRuntime: true,
  mode: "production",
  sourcemap: false,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  navigateFallback: "index.html",
  navigateFallbackDenylist: [/^\/api\//, /^\/health/, /^[^?]*\.\w+$/],
});
if (warnings.length > 0) throw new Error(`The app would not start offline:\n${warnings.join("\n")}`);

const names = await readdir(dist, { recursive: true });
await Promise.all(
  names
    .filter((name) => /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/.test(name))
    .map(async (name) => {
      const path = join(dist, name);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
);
