import type { FastifyDynamicSwaggerOptions } from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Athlete Monitor API", version: "1" },
    components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
  },
  transform: (document) => {
    const { schema, url } = jsonSchemaTransform(document);
    const access = document.route.config?.access;
    const security: Record<string, string[]>[] = access === "public" ? [] : [{ accessToken: [] }];
    return { url, schema: { ...schema, security, description: `Access: ${access}` } };
  },
};
