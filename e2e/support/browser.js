import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { userOf } from './user.js';

export const LAYOUTS = {
  phone: { viewport: { width: 390, height: 844 } },
  'small-phone': { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' },
  'large-text': { viewport: { width: 390, height: 844 }, textSize: '200%' },
  desk: { viewport: { width: 1440, height: 900 } },
};

/** Runs in the page before the app: sets up the device, and records notifications. */
function preparePage({ permission, clockShift, textSize, language }) {
  Object.defineProperty(navigator, 'languages', { value: [language] });
  addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = textSize));
  addEventListener('click', (event) => (window.lastClick = event), true);
  const now = Date.now;
  Date.now = () => now() + clockShift;
  delete Crypto.prototype.randomUUID; // As on a page served over plain HTTP.
  window.STRICT_CATALOGUE = true;
  window.printed = [];
  addEventListener('beforeprint', () =>
    window.printed.push(`<!doctype html>${window.paper?.shadowRoot.innerHTML}`),
  );
  window.notifications = [];
  window.Notification = class {
    static get permission() {
      return localStorage.asked ? permission : 'default';
    }
    static async requestPermission() {
      localStorage.asked = 'yes';
    }
    constructor(title, { body }) {
      window.notifications.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

/** Runs in the page: what a screen reader would reach. A sheet hides all that is behind it. */
function readPage([what, selector]) {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  function textOf(element) {
    const words = [...element.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(shown);
    return (words.length ? words : [element]).map(({ textContent }) => textContent).join('\n');
  }
  if (what === 'text') return textOf(document.body);
  const found = [...root.querySelectorAll(selector)].filter(shown);
  if (what === 'parts') return found.map(textOf);
  return found.map(({ role, ariaLabel, ariaDisabled, ariaChecked }) => ({
    role,
    label: ariaLabel,
    disabled: ariaDisabled === 'true',
    chosen: ariaChecked === 'true',
  }));
}

/**
 * Runs in the page: where to click `control` so that it is not the second half of a double tap,
 * which the app ignores. A control too narrow to have another spot is waited for.
 */
async function freshSpot(control) {
  const { x, y, width, height } = control.getBoundingClientRect();
  const last = window.lastClick ?? { timeStamp: -Infinity };
  const pause = last.timeStamp + 500 - performance.now();
  const isClear = (offset) => Math.abs(x + width / 2 + offset - last.x) > 35;
  if (pause <= 0 || isClear(0)) return undefined;
  const offset = [-40, 40, -75, 75].find((one) => Math.abs(one) < width / 2 - 12 && isClear(one));
  if (offset) return { x: width / 2 + offset, y: height / 2 };
  if (Math.abs(y + height / 2 - last.y) < 100) await new Promise((done) => setTimeout(done, pause));
  return undefined;
}

const CONTROLS = '[role="button"], [role="radio"], [role="checkbox"], [role="tab"]';

/** A user of the web build. Any uncaught error or blocked resource fails `finish()`. */
export function browserUser(browser, url, { textSize = '100%', ...contextOptions } = {}) {
  const devices = new Map();
  const settings = { permission: 'granted', clockShift: 0, textSize, language: 'en-MY' };
  const problems = [];
  const downloads = [];
  let context;
  let page;

  const read = (...args) => page.evaluate(readPage, args);
  const reachable = (label, selector) =>
    page
      .locator(
        `:is(${selector})[aria-label=${JSON.stringify(label)}]:not([aria-hidden="true"] *):visible`,
      )
      .last();
  const click = async (control) => control.click({ position: await control.evaluate(freshSpot) });
  const input = (label) => reachable(label, 'input, textarea');

  return userOf({
    platform: 'web',
    page: () => page,
    async open(device) {
      if (device || !context) {
        const name = device ?? 'own';
        // The browser's zone is far from Malaysia's, to show that it makes no difference.
        const options = {
          ...LAYOUTS.phone,
          timezoneId: 'America/Los_Angeles',
          permissions: ['clipboard-read', 'clipboard-write'],
          ...contextOptions,
        };
        if (!devices.has(name)) devices.set(name, await browser.newContext(options));
        context = devices.get(name);
      }
      page = await context.newPage();
      page.setDefaultTimeout(20_000);
      page.on('download', (download) => downloads.push(download));
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on(
        'console',
        (message) =>
          /Content.Security.Policy/.test(message.text()) && problems.push(message.text()),
      );
      await page.addInitScript(preparePage, settings);
      await page.goto(url);
    },
    close: () => page.close(),
    /** The browser's own button, which a page can tell from a script's `history.back()`. */
    async browserBack() {
      const devtools = await context.newCDPSession(page);
      const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
      await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    },
    async finish() {
      await Promise.all([...devices.values()].map((device) => device.close()));
      assert.deepEqual(problems, []);
    },

    text: () => read('text'),
    parts: (testId) => read('parts', `[data-testid="${testId}"]`),
    controls: () => read('controls', CONTROLS),
    press: (label, times) =>
      times === 1
        ? click(reachable(label, CONTROLS))
        : reachable(label, CONTROLS).evaluate((button) => [button.click(), button.click()]),
    type: (label, text) => input(label).fill(text),
    leave: (label) => input(label).blur(),
    valueOf: (label) => input(label).inputValue(),
    enter: (label) => input(label).press('Enter'),
    pickDate: (date, label = 'Preferred drop-off date') => input(label).fill(date),
    refresh: () => click(reachable('Refresh', CONTROLS)),
    dismissSheet: () => page.keyboard.press('Escape'),
    async scrollToEnd() {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 3000);
    },

    setAirplaneMode: (on) => context.setOffline(on),
    /** These three take effect at the next start. */
    setDeviceLanguage: (tag) => void (settings.language = tag),
    shiftClock: (ms) => void (settings.clockShift = ms),
    answerPermission: (answer) => void (settings.permission = answer),
    notifications: () =>
      page.evaluate(() => window.notifications.map(({ title, body }) => ({ title, body }))),
    tapNotification: () => page.evaluate(() => window.notifications.at(-1).onclick()),
    /** The HTML of each page that reached the print dialog. */
    printed: () => page.evaluate(() => window.printed),
    savedFiles: () =>
      Promise.all(
        downloads.map(async (download) => ({
          name: download.suggestedFilename(),
          content: await readFile(await download.path(), 'utf8'),
        })),
      ),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    storage: () => page.evaluate(() => JSON.stringify(localStorage)),
  });
}
