import { defineStrings } from "../../i18n/strings";
import { serverUrl } from "../../platform/server-url";
import { shareLink } from "../../platform/share";
import { toast } from "../../ui/toast";

const useStrings = defineStrings("share", { copied: { en: "Link copied", es: "Enlace copiado" } });

export const publicPageOf = (postingId: string): string => `${serverUrl}/jobs/${postingId}`;

export function useShareJob() {
  const t = useStrings();
  return async ({ id, title }: { id: string; title: string }) => {
    if ((await shareLink({ title, url: publicPageOf(id) })) === "copied") toast(t("copied"), { tone: "good" });
  };
}
