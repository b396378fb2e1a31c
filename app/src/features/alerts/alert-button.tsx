import type { Filters } from "@local-job-map/core/rules/filters";
import { usePushOffer } from "../../api/push";
import { useWrite } from "../../api/writes";
import { useGo } from "../../navigation/routes";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";

export function AlertButton({ filters, iconOnly }: { filters: Filters; iconOnly?: boolean }) {
  const t = useStrings();
  const go = useGo();
  const offerPush = usePushOffer();
  const write = useWrite("alerts.create", { refreshes: ["alerts.list"] });
  const create = () =>
    write.mutate(
      { filters },
      {
        onSuccess() {
          toast(t("created"), { tone: "good", action: { label: t("manage"), onPress: () => go.to("Alerts") } });
          offerPush();
        },
        onError: ({ message }) => toast(message, { tone: "bad" }),
      },
    );
  if (iconOnly) return <IconButton variant="outlined" icon="bell" label={t("create")} onPress={create} />;
  return <Button variant="quiet" compact icon="bell" label={t("create")} busy={write.isPending} onPress={create} />;
}
