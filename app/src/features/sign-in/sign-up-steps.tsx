import type { SignUpRole } from "@local-job-map/core/rules/roles";
import { Line } from "../../ui/line";
import { useStrings } from "./strings";

export function SignUpSteps({ signingUpAs, current }: { signingUpAs: SignUpRole; current: number }) {
  const t = useStrings();
  return (
    <Line
      stops={[t("stepYou"), t("stepCode"), t(signingUpAs === "seeker" ? "stepHome" : "stepBusiness")]}
      current={current}
    />
  );
}
