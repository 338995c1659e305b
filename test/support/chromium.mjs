import { chromium } from 'playwright-core';
import which from 'which';

/** Launches the executable that CHROMIUM_PATH names, or `chromium` from PATH. */
export function launchChromium() {
  const executableName = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(executableName, { nothrow: true });
  if (!executablePath) {
    throw new Error(
      `Executable "${executableName}" was not found. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromium.launch({ executablePath });
}
