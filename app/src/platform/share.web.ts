import type { SharedLink, ShareOutcome } from "./share";

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(link.url);
    return "copied";
  }
  await navigator.share(link).catch((error: DOMException) => {
    const closedByThePerson = error.name === "AbortError";
    if (!closedByThePerson) throw error;
  });
  return "offered";
}
