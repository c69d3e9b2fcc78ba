import { CallError } from '@/types/callError';
import type { PageViewProps } from './pageViewProps';

const FILLING = { flex: 1, width: '100%', border: 0 };

export function PageView({ url, title, onShown, onFailure }: PageViewProps) {
  // A frame fires `load` for its failures too. The browser's own error page is of another origin, so it has no document.
  function inspect({ contentDocument: page, contentWindow }: HTMLIFrameElement) {
    if (!page) return onFailure(new CallError('offline'));
    const [visit] = contentWindow?.performance.getEntriesByType('navigation') ?? [];
    const status = (visit as PerformanceNavigationTiming | undefined)?.responseStatus ?? 0;
    return status >= 400 ? onFailure(new CallError('refusal', { status })) : onShown({ url: page.URL });
  }
  return <iframe src={url} title={title} style={FILLING} onLoad={(event) => inspect(event.currentTarget)} />;
}
