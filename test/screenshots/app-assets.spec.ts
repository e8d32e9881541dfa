import { readFileSync } from 'node:fs';

import appConfig from '../../app.json';
import { test } from '../browser/fixtures';

type SplashOptions = {
  image: string;
  imageWidth: number;
  backgroundColor: string;
  dark: { backgroundColor: string };
};

const { icon, android, plugins } = appConfig.expo;
const splash = plugins.find(([name]) => name === 'expo-splash-screen')![1] as SplashOptions;

function renderImage(path: string, style: string) {
  return `<img src="data:image/png;base64,${readFileSync(path, 'base64')}" style="${style}">`;
}

/** The operating system draws the icon and the splash, so this page stands in for it. */
function renderPage(content: string) {
  return `<style>
    body { display: flex; align-items: center; justify-content: center; gap: 24px; height: 100vh; margin: 0 }
    body { color-scheme: light dark; background: light-dark(${splash.backgroundColor}, ${splash.dark.backgroundColor}) }
  </style>${content}`;
}

test('app icon with the iOS and Android masks', async ({ app, page }) => {
  const { foregroundImage, backgroundColor } = android.adaptiveIcon;
  const iosIcon = renderImage(icon, 'width: 120px; border-radius: 27px');
  // Android shows the central two thirds of an adaptive icon.
  const androidIcon = renderImage(
    foregroundImage,
    `width: 180px; margin: -30px; clip-path: circle(60px); background: ${backgroundColor}`,
  );
  await page.setContent(renderPage(iosIcon + androidIcon));
  await app.capture('launch-icon');
});

test('splash', async ({ app, page }) => {
  await page.setContent(renderPage(renderImage(splash.image, `width: ${splash.imageWidth}px`)));
  await app.capture('launch-splash');
});
