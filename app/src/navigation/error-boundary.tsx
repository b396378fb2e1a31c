import { Component, type ReactNode } from "react";
import { reloadPage } from "../platform/page";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { useStrings } from "./strings";

function Crashed({ onRetry }: { onRetry(): void }) {
  const t = useStrings();
  return (
    <Screen headerless>
      <Notice
        broken
        icon="triangle-alert"
        title={t("crashTitle")}
        text={t("crashText")}
        action={{ label: t("retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  private retry = () => {
    // On the web the usual cause is code that didn't download, which only a reload asks for again.
    reloadPage();
    this.setState({ crashed: false });
  };

  override render() {
    return this.state.crashed ? <Crashed onRetry={this.retry} /> : this.props.children;
  }
}

/** Around each screen, so that one which crashes leaves its header and the tabs working. */
export const sceneLayout = ({ children }: { children: ReactNode }) => <ErrorBoundary>{children}</ErrorBoundary>;
