import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

function findChromium() {
  try {
    return process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();
  } catch {
    throw new Error('Chromium is missing. Run `apt-get install chromium`, or set CHROMIUM to its path.');
  }
}

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
