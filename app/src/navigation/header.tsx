import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useLayoutEffect } from "react";
import { HeaderBar } from "../ui/header-bar";
import { OfflineTag } from "../ui/offline-tag";

interface HeaderOptions {
  title?: string;
  headerRight?(props: { canGoBack: boolean }): ReactNode;
}

export function Header({ options, onBack }: { options: HeaderOptions; onBack?(): void }) {
  const actions = (
    <>
      <OfflineTag />
      {options.headerRight?.({ canGoBack: !!onBack })}
    </>
  );
  return <HeaderBar title={options.title ?? ""} onBack={onBack} actions={actions} />;
}

/** Replaces the declared title, in the browser's tab too, and puts `action` at the header's right. */
export function useHeader({ title, action }: { title?: string; action?: ReactNode }): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ ...(title && { title }), headerRight: () => action });
  }, [navigation, title, action]);
}
