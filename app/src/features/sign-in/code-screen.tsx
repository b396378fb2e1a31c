import { accountExists, noAccount, type Session } from "@local-job-map/core/contract/auth";
import { toApiError } from "../../api/errors";
import { useWrite } from "../../api/writes";
import { useGo } from "../../navigation/routes";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { toast } from "../../ui/toast";
import { type Challenge, useChallenge } from "./challenge";
import { type CodeAnswer, CodeForm } from "./code-form";
import { useEnter } from "./enter";
import { SignUpSteps } from "./sign-up-steps";
import { useStrings } from "./strings";

function ChallengeForm({ challenge }: { challenge: Challenge }) {
  const t = useStrings();
  const go = useGo();
  const enter = useEnter();
  const signIn = useWrite("auth.signIn");
  const signUp = useWrite("auth.signUp");
  const reset = useWrite("auth.resetPassword");
  const { email } = challenge;

  async function sessionFor({ code, password }: CodeAnswer): Promise<Session> {
    if (challenge.purpose !== "sign-up") {
      return password ? reset.mutateAsync({ email, code, password }) : signIn.mutateAsync({ email, code });
    }
    try {
      return await signUp.mutateAsync({ ...challenge.profile, email, code, password });
    } catch (error) {
      if (toApiError(error).code !== accountExists.code) throw error;
      const session = await signIn.mutateAsync({ email, code });
      toast(t("hadAccount"));
      return session;
    }
  }

  return (
    <CodeForm
      {...challenge}
      onSubmit={async (answer) => enter(await sessionFor(answer))}
      above={challenge.purpose === "sign-up" && <SignUpSteps signingUpAs={challenge.profile.role} current={1} />}
      remedy={
        (signIn.error ?? reset.error)?.code === noAccount.code && (
          <Button label={t("createAccount")} variant="secondary" onPress={() => go.replace("SignUp")} />
        )
      }
    />
  );
}

export function CodeScreen() {
  const t = useStrings();
  const go = useGo();
  const [challenge] = useChallenge();
  if (challenge) return <ChallengeForm challenge={challenge} />;
  return (
    <Screen>
      <Notice
        icon="mail"
        title={t("noCodeTitle")}
        text={t("noCodeText")}
        action={{ label: t("startAgain"), onPress: go.back }}
      />
    </Screen>
  );
}
