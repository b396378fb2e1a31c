import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { Button } from "./button";
import { type ColumnWidth, column, Stack } from "./layout";
import { RowsBringGutters } from "./list-row";
import { Notice, type NoticeProps } from "./notice";
import { type QueryStatus, QueryWait } from "./query-state";
import { Skeleton } from "./skeleton";
import { useKitText } from "./strings";
import { sizes } from "./tokens";

interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface ListProps<Item> {
  /** Undefined until there is an answer. */
  items: readonly Item[] | undefined;
  keyOf(item: Item): string;
  /** Rows are recycled: state kept inside one passes to another item. */
  renderItem(item: Item, index: number): ReactElement | null;
  /** Gives the loading, error and offline states, pull to refresh, and the next page of an infinite query. */
  query?: QueryStatus & Partial<Paging>;
  empty?: NoticeProps;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  footer?: ReactNode;
  width?: ColumnWidth;
}

/** Draws only the rows in view, so it is as smooth at 5,000 as at five. It fills its parent and scrolls itself. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  query,
  empty,
  header,
  footer,
  width = "page",
}: ListProps<Item>) {
  const t = useKitText();
  const [refreshing, setRefreshing] = useState(false);
  // Each part is centred alone, so that the wheel scrolls from the margins too.
  const centred = (content: ReactNode) => <View style={column(width)}>{content}</View>;

  async function refresh() {
    setRefreshing(true);
    await query?.refetch();
    setRefreshing(false);
  }

  function loadMore() {
    if (query?.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage?.();
  }

  const nextPage = query?.isFetchingNextPage ? (
    <Skeleton rows={2} padX={sizes.gutter} />
  ) : (
    query?.hasNextPage && (
      <Stack pad={16} align="center">
        <Button
          variant="secondary"
          label={t(query.isFetchNextPageError ? "retry" : "showMore")}
          onPress={query.fetchNextPage}
        />
      </Stack>
    )
  );

  return (
    <RowsBringGutters value={true}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => centred(renderItem(item, index))}
        ListHeaderComponent={centred(header)}
        ListEmptyComponent={centred(
          items ? empty && <Notice {...empty} /> : query && <QueryWait query={query} padX={sizes.gutter} />,
        )}
        ListFooterComponent={centred(
          <>
            {nextPage}
            {footer}
          </>,
        )}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        // A new first row must push the others down, or it would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        {...(query && Platform.OS !== "web" && { refreshing, onRefresh: refresh })}
      />
    </RowsBringGutters>
  );
}
