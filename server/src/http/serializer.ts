import type { FastifySerializerCompiler } from "fastify";
import * as z from "zod";

/** Sends an answer through its schema, which is compiled when its route is first used. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
};
