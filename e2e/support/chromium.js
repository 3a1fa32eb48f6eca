import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

/** The Chromium named in CHROMIUM, or else the one on PATH. */
export const launchChromium = () =>
  chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-quic'],
  });
