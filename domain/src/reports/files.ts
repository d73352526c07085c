export const MAX_REPORT_BYTES = 10 * 1024 * 1024;
export const REPORT_TOO_LARGE = 'The file is too large. A report must be 10 MB or less.';

/** `227 KB` or `2.0 MB`. Rounded up, so that a file over a limit never reads as being on it. */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${(Math.ceil((kilobytes * 10) / 1024) / 10).toFixed(1)} MB`;
}

/** The name under which a version is downloaded and shared, whatever an upload was called. */
export function reportFileName(orderId: string, version: number): string {
  return `Report-${orderId}${version > 1 ? `-v${version}` : ''}.pdf`;
}
