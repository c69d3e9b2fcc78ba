import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { EmptyNote, ScreenFrame } from '@/components/common';
import { translator } from '@/i18n';
import { reportCrash } from '@/services/crashReports';
import { discardStoredReplies } from '@/stores/startup';

async function restart(): Promise<void> {
  await discardStoredReplies();
  await reloadAppAsync();
}

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: Error): void {
    reportCrash(error);
    // If a damaged stored reply caused the crash, it would cause it again at the next launch.
    void discardStoredReplies();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScreenFrame headerless>
        <EmptyNote
          icon="alert-circle"
          title={translator.t('auth.crash.title')}
          message={translator.t('auth.crash.message')}
          action={{ label: translator.t('auth.crash.restart'), onPress: restart }}
        />
      </ScreenFrame>
    );
  }
}
