import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

/** Tabs stay mounted, so one that shows what other people do reads again whenever it is come back to. */
export function useRefreshOnFocus({ refetch }: { refetch(options: { cancelRefetch: boolean }): unknown }): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
