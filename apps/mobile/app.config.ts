import type { ExpoConfig } from 'expo/config';

const FONT_WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };
const fonts = Object.entries(FONT_WEIGHTS).map(([name, weight]) => ({
  path: `./assets/fonts/Pretendard-${name}.otf`,
  weight,
}));

export default {
  name: 'Ssamji',
  slug: 'ssamji',
  scheme: 'ssamji',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Pretendard', fontDefinitions: fonts }] },
      },
    ],
  ],
} satisfies ExpoConfig;
