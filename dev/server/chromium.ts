import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the Chromium that `CHROMIUM_PATH` names, or the one on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to it or to Chrome.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
