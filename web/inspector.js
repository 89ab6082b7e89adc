// What the screen audit (e2e/support/audit) and bench/timings need from inside the app.
import { Dimensions } from 'react-native';
import { applyLanguage } from '../src/i18n';

const routeModules = import.meta.glob('../src/navigation/routes/*.ts', { eager: true });

/** The props of the components around an element, innermost first. */
function* propsAround(element) {
  const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
  for (let fiber = element[key]; fiber; fiber = fiber.return) yield fiber.memoizedProps ?? {};
}

function screenProps() {
  const shown = [...document.querySelectorAll('button')].find((each) =>
    each.checkVisibility({ opacityProperty: true }),
  );
  return shown && [...propsAround(shown)].find(({ route, navigation }) => route && navigation);
}

let fontScale = 1;
// Added before any component's listener, so `useWindowDimensions` reports the scale.
Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

function scaleOf(element) {
  for (const { allowFontScaling, maxFontSizeMultiplier } of propsAround(element)) {
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}

export const inspector = {
  applyLanguage,

  setFontScale(scale) {
    if (scale === fontScale) return;
    fontScale = scale;
    for (const element of document.querySelectorAll('[data-scaled]')) delete element.dataset.scaled;
    visualViewport.dispatchEvent(new Event('resize'));
  },

  /** react-native-web ignores the font scale, so this enlarges the text on show as a phone would. */
  enlargeText() {
    if (fontScale === 1) return;
    const texts = document.querySelectorAll(
      ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])',
    );
    const sizes = [...texts].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: scaleOf(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      const scaled = (size) => (size === 'normal' ? size : `calc(${size} * ${scale})`);
      element.style.setProperty('--font-size', scaled(fontSize));
      element.style.setProperty('--line-height', scaled(lineHeight));
      element.dataset.scaled = '';
    }
  },

  allRoutes: () => Object.values(routeModules).flatMap(Object.values).flatMap(Object.keys),

  currentRoute: () => screenProps()?.route.name,
  navigation: () => screenProps().navigation,
};
