import { readLinkOrCode } from "@athlete-monitor/domain/pastedLinks";
import * as z from "zod";
import { serverAddressField } from "../../api/serverAddress";

/** A link brings its own server. Only a bare code needs the one that is typed. */
export const pastedSchema = z
  .object({ pasted: z.string(), serverUrl: z.string() })
  .transform(({ pasted, serverUrl: typed }, context) => {
    const link = readLinkOrCode(pasted);
    if (!link) {
      context.addIssue({ code: "custom", path: ["pasted"], params: { problem: "linkOrCode" } });
      return z.NEVER;
    }
    if (link.serverUrl) return { serverUrl: link.serverUrl, link };
    const { data: serverUrl, error } = serverAddressField.safeParse(typed);
    error?.issues.forEach((issue) => context.addIssue({ ...issue, path: ["serverUrl"] }));
    return serverUrl ? { serverUrl, link } : z.NEVER;
  });
