import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { EmptyNote, ScreenFrame } from '@/components/common';
import { translator } from '@/i18n';
import { reportCrash } from '@/services/crashReports';
import { deviceStorage } from '@/services/deviceStorage';

// If a damaged copy of the catalogue caused the crash, it would cause it again.
async function restart(): Promise<void> {
  await deviceStorage.removeItem('device/queries');
  await reloadAppAsync();
}

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: Error): void {
    reportCrash(error);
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
