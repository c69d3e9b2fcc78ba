/** Applications are drawn in the order of this text's hexadecimal SHA-256, lowest first. */
export const ticketText = (seed: string, applicationNumber: number): string => `${seed}:${applicationNumber}`;
