/** The routes behind the dev bar. */
export const controlPaths = { booking: '/dev-controls/booking', codes: '/dev-controls/codes' };

export interface SentCode {
  to: string;
  code: string;
}
