export interface ContactWay {
  kind: 'web' | 'mail' | 'phone';
  /** As it was written. */
  text: string;
  href: string;
}

const WAYS =
  /(https?:\/\/[!-'*-~]+)|([\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+)|(?<!\d)(0\d{1,4}[-(]?\d{1,4}[-)]?\d{3,4})(?!\d)/g;

/** The web addresses, mail addresses and phone numbers in an organiser's contact, which editors write freely. */
export function contactWaysIn(contact: string): ContactWay[] {
  const plain = contact.normalize('NFKC').replace(/(?<=\d)[‐‑‒–—−ー](?=\d)/g, '-');
  return [...plain.matchAll(WAYS)].flatMap(([text, web, mail]): ContactWay | [] => {
    if (web) return { kind: 'web', text, href: text };
    if (mail) return { kind: 'mail', text, href: `mailto:${text}` };
    const digits = text.replace(/\D/g, '');
    return digits.length >= 10 && digits.length <= 11 ? { kind: 'phone', text, href: `tel:${digits}` } : [];
  });
}
