import { column, Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { SearchBar } from "./filters/search-bar";
import { JobList } from "./job-list";

export function ListScreen() {
  return (
    <Screen scroll={false}>
      <Stack style={column("page")}>
        <SearchBar />
      </Stack>
      <JobList />
    </Screen>
  );
}
