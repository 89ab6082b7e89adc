// Renders artwork.ts into every icon and splash picture of both platforms.
import { chromium } from '@playwright/test';
import { findBrowser, main } from '../stack/programs';
import { BACKGROUNDS, MARK, ONE_COLOUR_MARK } from './artwork';

interface Picture {
  path: string;
  pixels: number;
  art: string;
  /** How many of the artwork's units the picture is wide. */
  span?: number;
}

const IOS = 'ios/WineBeerGuide/Images.xcassets';
// Android scales these down for coarser screens.
const MIPMAP = 'android/app/src/main/res/mipmap-xxxhdpi';
const DRAWABLE = 'android/app/src/main/res/drawable-xxxhdpi';

/** 108 dp, with the mark inside the circle of 66 dp that no launcher crops. */
const ADAPTIVE = { pixels: 432, span: 1560 };
/** 288 dp, with the mark inside the circle of 192 dp that Android shows. */
const SPLASH = { art: MARK, span: 1560 };

const rounded = (art: string) => `
  <clipPath id="corners"><rect x="-512" y="-512" width="1024" height="1024" rx="228"/></clipPath>
  <g clip-path="url(#corners)">${art}</g>`;

function iconPictures(variant: keyof typeof BACKGROUNDS, iosName: string): Picture[] {
  const art = BACKGROUNDS[variant] + MARK;
  return [
    { path: `${IOS}/${iosName}.appiconset/icon.png`, pixels: 1024, art },
    { path: `${MIPMAP}/icon_${variant}.png`, pixels: 192, art: rounded(art) },
    { path: `${MIPMAP}/icon_${variant}_background.png`, art: BACKGROUNDS[variant], ...ADAPTIVE },
    { path: `src/assets/icon-${variant}.png`, pixels: 288, art: rounded(art) },
  ];
}

const PICTURES: Picture[] = [
  ...iconPictures('classic', 'AppIcon'),
  ...iconPictures('seasonal', 'Seasonal'),
  { path: `${MIPMAP}/icon_foreground.png`, art: MARK, ...ADAPTIVE },
  { path: `${MIPMAP}/icon_monochrome.png`, art: ONE_COLOUR_MARK, ...ADAPTIVE },
  { path: `${DRAWABLE}/ic_notification.png`, pixels: 96, art: ONE_COLOUR_MARK, span: 760 },
  { path: `${DRAWABLE}/splash_mark.png`, pixels: 1152, ...SPLASH },
  { path: `${IOS}/SplashMark.imageset/mark@2x.png`, pixels: 576, ...SPLASH },
  { path: `${IOS}/SplashMark.imageset/mark@3x.png`, pixels: 864, ...SPLASH },
];

main(async () => {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage();
  for (const { path, pixels, art, span = 1024 } of PICTURES) {
    const viewBox = [-span / 2, -span / 2, span, span].join(' ');
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<svg viewBox="${viewBox}" style="position:fixed;inset:0">${art}</svg>`);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
  await browser.close();
});
