import { Platform, Share } from "react-native";

export interface SharedLink {
  title: string;
  url: string;
}

/** "copied" is for a browser with no share sheet, and is for the caller to announce. */
export type ShareOutcome = "offered" | "copied";

export async function shareLink({ title, url }: SharedLink): Promise<ShareOutcome> {
  // Android shares only `message`.
  await Share.share(Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` });
  return "offered";
}
