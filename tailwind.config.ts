import type { Config } from 'tailwindcss';

import { COLORS, VIDEO_COLORS } from './constants/colors';

const colorVariables = Object.keys(COLORS.light).map((token) => [token, `var(--color-${token})`]);

export default {
  content: [`${__dirname}/{components,navigation,screens}/**/*.{ts,tsx}`],
  darkMode: 'class',
  corePlugins: { preflight: false },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typed export
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      ...Object.fromEntries(colorVariables),
      transparent: 'transparent',
      letterbox: VIDEO_COLORS.letterbox,
      scrim: VIDEO_COLORS.scrim,
    },
    fontSize: {
      hero: ['56px', { lineHeight: '60px', letterSpacing: '-1.5px' }],
      display: ['32px', { lineHeight: '38px', letterSpacing: '-0.5px' }],
      title: ['24px', { lineHeight: '30px', letterSpacing: '-0.3px' }],
      heading: ['20px', '26px'],
      body: ['16px', '22px'],
      caption: ['14px', '20px'],
      label: ['12px', '16px'],
    },
    extend: { borderRadius: { card: '20px', control: '16px' } },
  },
} satisfies Config;
