import type { CallError } from '@/types/callError';

export interface ShownPage {
  url: string;
  /** Present while the frame has an earlier page to return to. */
  goBack?: () => void;
}

export interface PageViewProps {
  url: string;
  title: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onShown: (page: ShownPage) => void;
  onFailure: (error: CallError) => void;
}
