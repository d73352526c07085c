export function downloadFailed(cause: unknown): never {
  throw new Error('The file could not be downloaded. Check the connection and try again.', {
    cause,
  });
}
