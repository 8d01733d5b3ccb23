import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Screen } from '../common/Screen';
import { ScreenContent } from '../common/ScreenContent';
import { StateMessage } from '../common/StateMessage';
import { ThemeProvider } from '../common/ThemeProvider';

type ErrorBoundaryProps = PropsWithChildren<{
  prepareRestart: () => Promise<void>;
}>;

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

function CrashMessage({ onRestart }: { onRestart: () => void }) {
  useAnnouncement(t('errors.crash.title'));
  return (
    <Screen>
      <ScreenContent>
        <StateMessage
          icon="alert-circle-outline"
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{ label: t('errors.crash.restart'), onPress: onRestart }}
        />
      </ScreenContent>
    </Screen>
  );
}

/** Replaces a crashed tree with a Restart button, which mounts `children` from scratch. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  private restartApp = async (): Promise<void> => {
    try {
      await this.props.prepareRestart();
    } finally {
      this.setState({ hasCrashed: false });
    }
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <ThemeProvider preference="system">
        <CrashMessage onRestart={this.restartApp} />
      </ThemeProvider>
    );
  }
}
