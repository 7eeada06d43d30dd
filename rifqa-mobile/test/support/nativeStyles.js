import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const TAILWIND_ARGUMENTS = ['--config', 'tailwind.config.cjs', '--input', 'global.css'];

/** Makes class names resolve to styles in the calling test file, as they do on a phone. */
export function setUpNativeStyles() {
  const css = execFileSync('npx', ['--no', '--', 'tailwindcss', ...TAILWIND_ARGUMENTS], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
