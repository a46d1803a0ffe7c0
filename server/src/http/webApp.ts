import fastifyStatic from "@fastify/static";
import type { App } from "./route";

/** Vite puts a hash of the content in the name of everything under this folder. */
const HASHED = "assets/";

/** Serves the built web app under /app/. While `root` does not exist, those paths are 404. */
export const serveWebApp = async (app: App, root: string): Promise<void> => {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply) => {
      const isHashed = reply.request.url.startsWith(`/app/${HASHED}`);
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  const options = {
    config: { access: "public", rateLimit: false },
    schema: { hide: true },
  } as const;
  for (const path of ["/", "/app"]) app.get(path, options, (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", options, (request, reply) => {
    const path = request.params["*"];
    // A path with no extension is one of the app's own screens.
    const isFile = path.startsWith(HASHED) || /\.\w+$/.test(path);
    return reply.sendFile(isFile ? path : "index.html");
  });
};
