import { SERVICE_AREAS } from "@local-job-map/core/rules/service-areas";
import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSessionState } from "../../api/session";
import { chooseLanguage, LANGUAGE_NAMES } from "../../i18n/choice";
import { useLanguage, usePhrase } from "../../i18n/language";
import { useGo } from "../../navigation/routes";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/list-row";
import { Logo } from "../../ui/logo";
import { Screen } from "../../ui/screen";
import { Heading, Text } from "../../ui/text";
import { useWide } from "../../ui/theme";
import { sizes } from "../../ui/tokens";
import { WelcomeMap } from "../../ui/welcome-map";
import { useChallenge } from "./challenge";
import { DemoAccounts } from "./demo-accounts";
import { SiteLinks } from "./site-links";
import { useStrings } from "./strings";

const PANEL_WIDTH = 520;
/** The width of the drawing's jobs with a margin, at a scale of 1. */
const MAP_WIDTH = 360;

function Promises() {
  const t = useStrings();
  const phrase = usePhrase();
  return (
    <View>
      <ListRow icon="lock" title={t("privateTitle")} detail={t("privateText")} />
      <ListRow icon="message-square" title={t("ageTitle")} detail={t("ageText")} />
      <ListRow
        icon="map"
        title={t("areasTitle")}
        detail={SERVICE_AREAS.map(({ name }) => `${phrase(name)}.`).join(" ")}
      />
    </View>
  );
}

export function WelcomeScreen() {
  const t = useStrings();
  const go = useGo();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const other = useLanguage() === "en" ? "es" : "en";
  const { expired } = useSessionState();
  // Erases a sign-up that somebody abandoned on this device.
  useChallenge();

  useEffect(() => {
    if (expired) go.to("SignIn");
  }, [expired, go]);

  const actions = (
    <Row wrap>
      <Button grow label={t("createAccount")} onPress={() => go.to("SignUp")} />
      <Button grow label={t("signIn")} variant="secondary" onPress={() => go.to("SignIn")} />
    </Row>
  );

  return (
    <Row gap={0} align="stretch" grow>
      <View style={wide ? { width: PANEL_WIDTH } : { flex: 1 }}>
        <Screen headerless footer={!wide && actions}>
          <Stack gap={wide ? 24 : 16} padX={wide ? 32 : 0} style={!wide && { marginTop: -12 }}>
            <Row justify="between">
              <Logo />
              <Button
                variant="quiet"
                compact
                icon="languages"
                label={LANGUAGE_NAMES[other]}
                onPress={() => chooseLanguage(other)}
              />
            </Row>
            {!wide && (
              <WelcomeMap
                scale={Math.min(width / MAP_WIDTH, 1)}
                style={{ height: 200, marginHorizontal: -sizes.gutter, marginTop: -8 }}
              />
            )}
            <Stack gap={8}>
              <Heading level={1} variant="display">
                {t("headline")}
              </Heading>
              <Text color="muted">{t("pitch")}</Text>
            </Stack>
            {wide && actions}
            <DemoAccounts />
            <Stack gap={4}>
              <Promises />
              <SiteLinks />
            </Stack>
          </Stack>
        </Screen>
      </View>
      {wide && <WelcomeMap scale={((width - PANEL_WIDTH) / MAP_WIDTH) * 0.85} style={{ flex: 1 }} />}
    </Row>
  );
}
