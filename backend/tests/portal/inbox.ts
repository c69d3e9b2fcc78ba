import { beforeEach, vi } from 'vitest';

/** Catches the mail that a site without SMTP_URL prints. */
export function inbox() {
  const printed: string[] = [];
  beforeEach(() => {
    printed.length = 0;
    vi.spyOn(console, 'log').mockImplementation((text) => printed.push(text));
  });

  const mailsTo = (email: string) => printed.filter((text) => text.includes(`Mail to ${email}`));
  return {
    mailsTo,
    /** The path of the latest link to a page. */
    linkFor: (email: string, page: string) =>
      vi.waitUntil(
        () =>
          mailsTo(email)
            .join(' ')
            .match(new RegExp(`/portal/${page}\\S+`, 'g'))
            ?.at(-1),
        10_000,
      ),
  };
}
