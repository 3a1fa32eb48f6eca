// The ways in which the tour is looked at, for the access test and the screenshots.
import { setTimeout as sleep } from 'node:timers/promises';
import { catalogueOf } from '../../domain/language.js';
import { LAYOUTS } from './browser.js';
import { TOUR } from './tour.js';

const SHEET_OPENING_MS = 400;

/** Malay has the longer words, so it takes the tight layouts. */
export const VIEWS = {
  phone: { language: 'en', layout: LAYOUTS.phone, parts: TOUR },
  'small-phone': { language: 'ms', layout: LAYOUTS['small-phone'], parts: TOUR },
  'large-text': { language: 'ms', layout: LAYOUTS['large-text'], parts: TOUR },
  desk: { language: 'en', layout: LAYOUTS.desk, parts: { staff: TOUR.staff } },
};

/** Chooses a language as another tab would, so that this one stays where it is. */
async function switchTo(page, language) {
  await page.evaluate((chosen) => {
    const key = 'seberang.language';
    localStorage.setItem(key, JSON.stringify({ state: { chosen }, version: 1 }));
    dispatchEvent(new StorageEvent('storage', { key }));
  }, language);
  await page.waitForFunction(
    (tag) => document.documentElement.lang === tag,
    catalogueOf(language).language.tag,
  );
}

/**
 * Takes a part of the tour, which is written in English, and calls `stop(name, before)` with each
 * stop in `language`. `before` is what `readEnglish()` gave just before the switch.
 */
export const lookAround = (walk, language, { user, world }, stop, readEnglish) =>
  walk(user, world, async (name) => {
    if (name.includes('sheet')) await sleep(SHEET_OPENING_MS);
    if (language === 'en') return stop(name);
    const before = await readEnglish?.();
    await switchTo(user.page(), language);
    await stop(name, before);
    return switchTo(user.page(), 'en');
  });
