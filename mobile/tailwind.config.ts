import type { Config } from 'tailwindcss';
import { palettes, radii } from './src/theme/tokens';

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((role) => [role, `var(--${role})`])),
    },
    borderRadius: Object.fromEntries(Object.entries(radii).map(([name, points]) => [name, `${points}px`])),
  },
} satisfies Config;
