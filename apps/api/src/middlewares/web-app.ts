import { extname } from "node:path";
import { Router } from "express";
import serveCompressed from "express-static-gzip";

/** Serves the web build. Any path that names no file is one of the app's screens. */
export function webApp(folder: string): Router {
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, path) {
        const namedByContent = /[.-][0-9a-f]{32}[.@]/.test(path);
        response.setHeader("Cache-Control", namedByContent ? "public, max-age=31536000, immutable" : "no-cache");
      },
    },
  });
  return Router().use((request, _response, next) => {
    if (!extname(request.path)) request.url = "/index.html";
    next();
  }, files);
}
