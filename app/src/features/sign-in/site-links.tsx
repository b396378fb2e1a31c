import { Linking } from "react-native";
import { useLanguage } from "../../i18n/language";
import { serverUrl } from "../../platform/server-url";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { useStrings } from "./strings";

const PAGES = ["terms", "privacy", "contact"] as const;

/** The operator's pages, which the server draws. */
export function SiteLinks() {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Row wrap style={{ marginLeft: -10 }}>
      {PAGES.map((page) => (
        <Button
          key={page}
          role="link"
          variant="quiet"
          compact
          label={t(page)}
          onPress={() => Linking.openURL(`${serverUrl}/${page}?lang=${language}`)}
        />
      ))}
    </Row>
  );
}
