import type { CallError } from '@/types/callError';

export interface ShownPage {
  url: string;
  /** Present while the frame has an earlier page to return to. */
  goBack?: () => void;
}

/** `insecure` is plain http or a bad certificate, neither of which a phone loads inside an app. */
export type PageFailure = CallError | 'insecure';

export interface PageViewProps {
  url: string;
  title: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onShown: (page: ShownPage) => void;
  onFailure: (failure: PageFailure) => void;
}
