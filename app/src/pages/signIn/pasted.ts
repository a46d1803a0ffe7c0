import type { Link } from "@athlete-monitor/domain/links";
import { readLinkOrCode } from "@athlete-monitor/domain/pastedLinks";
import * as z from "zod";
import { serverAddressField } from "../../api/serverAddress";
import { openLink } from "../../device/openedLinks";
import { Refusal } from "../../helpers/failures";
import { transportTo } from "../../state/network/connection";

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

const blameField = (error: unknown) => {
  if (!(error instanceof Refusal && error.field === "code")) throw error;
  throw new Refusal(error.status, { code: error.code, message: error.message, field: "pasted" });
};

export const openPasted = async (link: Link, serverUrl: string): Promise<void> => {
  // A code that was typed is checked here, where a slip can still be put right.
  if (link.kind === "invite" && !link.serverUrl) {
    const body = { code: link.secret };
    await transportTo(serverUrl).call("previewInvite", { body }).catch(blameField);
  }
  openLink({ ...link, serverUrl });
};
