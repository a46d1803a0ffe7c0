import * as z from "zod";
import { profileBody } from "./accounts";
import { TEXT_LIMITS, exactText, idField } from "./fields";

/** With `basedOn`, the name that the form showed, a save stops at someone else's newer name. */
export const renameBody = profileBody.extend({
  basedOn: exactText(TEXT_LIMITS.displayName).optional(),
});

export const handOverBody = z.object({ userId: idField });
