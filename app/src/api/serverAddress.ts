import * as z from "zod";

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** A typed or pasted address, as an origin. Health data never travels in the clear. */
export const serverAddressField = z.string().transform((typed, context) => {
  const [, scheme, host, port = ""] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  const refuse = (problem: "address" | "insecureAddress") => {
    context.addIssue({ code: "custom", params: { problem } });
    return z.NEVER;
  };
  if (!host) return refuse("address");
  const isLoopback = LOOPBACK.test(host);
  if (scheme === "http" && !isLoopback) return refuse("insecureAddress");
  return `${scheme ?? (isLoopback ? "http" : "https")}://${host}${port}`;
});
