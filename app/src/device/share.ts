import Share from "react-native-share";
import { withoutIsolates } from "../helpers/direction";

/** After "refused", the app shows the text to be copied by hand. */
type Outcome = "shared" | "copied" | "dismissed" | "refused";

export const shareText = async (text: string): Promise<Outcome> => {
  const message = withoutIsolates(text);
  const { success } = await Share.open({ message, failOnCancel: false });
  return success ? "shared" : "dismissed";
};

/** A phone's share sheet has Copy, beside the chats that the text is bound for. */
export const copyText: typeof shareText = (message) => shareText(message);
