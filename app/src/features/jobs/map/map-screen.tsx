import { useRead } from "../../../api/reads";
import { Row, Stack } from "../../../ui/layout";
import { QueryWait } from "../../../ui/query-state";
import { Screen } from "../../../ui/screen";
import { HiddenTitle } from "../../../ui/text";
import { useTheme, useWide } from "../../../ui/theme";
import { sizes } from "../../../ui/tokens";
import { SearchBar } from "../filters/search-bar";
import { JobList } from "../job-list";
import { useStrings } from "../strings";
import { ResultsMap } from "./results-map";

export function MapScreen() {
  const t = useStrings();
  const wide = useWide();
  const { colors } = useTheme();
  const read = useRead("home.get", {});
  const home = read.data?.home;
  return (
    <Screen scroll={false} headerless={wide || !home}>
      <HiddenTitle>{t("mapTitle")}</HiddenTitle>
      {home ? (
        <Row gap={0} align="stretch" grow>
          {wide && (
            <Stack gap={0} style={{ width: sizes.panel, borderRightWidth: 1, borderColor: colors.rule }}>
              <SearchBar />
              <JobList quietWhenEmpty />
            </Stack>
          )}
          <ResultsMap home={home} />
        </Row>
      ) : (
        <QueryWait query={read} padX={16} />
      )}
    </Screen>
  );
}
