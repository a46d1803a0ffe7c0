import Share from "react-native-share";

export const shareText = async (message: string): Promise<"shared" | "copied" | "dismissed"> => {
  const { success } = await Share.open({ message, failOnCancel: false });
  return success ? "shared" : "dismissed";
};
