import { t } from "@gym/contract";
import { Component, type ReactNode } from "react";
import { reportCrash } from "../api/crashReports";
import { Button } from "./Button";
import { Splash } from "./Splash";

type Props = { onRetry: () => void; children: ReactNode };

/** Catches a screen that fails to draw, and offers a way back. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Splash
        testID="Crashed"
        icon="bandage"
        title={t("common.crashTitle")}
        subtitle={t("common.crashDetail")}
      >
        <Button label={t("common.backToApp")} onPress={this.retry} />
      </Splash>
    );
  }
}
