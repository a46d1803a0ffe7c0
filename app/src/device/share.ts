import Share from "react-native-share";

export const shareText = async (message: string): Promise<"shared" | "copied" | "dismissed"> => {
  const { success } = await Share.open({ message, failOnCancel: false });
  return success ? "shared" : "dismissed";
};

/** A phone's share sheet has Copy, beside the chats that the text is bound for. */
export const copyText: typeof shareText = (message) => shareText(message);
