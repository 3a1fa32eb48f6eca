import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 20_000;

/** Repeats `check` until it stops throwing. */
export async function eventually(check, patience = PATIENCE_MS) {
  const deadline = performance.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(40);
    }
  }
}

/** A no-break space reads as any other, and a word joiner is not seen. */
export const asRead = (text) => text.replaceAll('\u00a0', ' ').replaceAll('\u2060', '');

export const matches = (wanted, actual) => (wanted.test ? wanted.test(actual) : wanted === actual);
const contains = (text, wanted) => (wanted.test ? wanted.test(text) : text.includes(wanted));

/**
 * What a person does with the app, on top of a driver for Chromium or for Jest. Controls are found
 * by their accessible name: a whole string, or a pattern.
 */
export function userOf(driver) {
  const shownText = async () => asRead(await driver.text());

  async function control(name) {
    const all = await driver.controls();
    const found = all.filter(({ label }) => matches(name, label));
    assert.equal(
      found.length,
      1,
      `one control named ${name} among: ${all.map(({ label }) => label).join(' | ')}`,
    );
    return found[0];
  }
  const ready = (name, disabled, patience) =>
    eventually(async () => {
      const found = await control(name);
      assert.equal(found.disabled, disabled, `${name} is ${found.disabled ? 'dis' : 'en'}abled`);
      return found.label;
    }, patience);

  const user = {
    ...driver,
    async tap(name) {
      await driver.press(await ready(name, false), 1);
    },
    doubleTap: async (name) => driver.press(await ready(name, false), 2),
    seeEnabled: (name, patience) => ready(name, false, patience),
    seeDisabled: (name) => ready(name, true),
    seeChosen: (name) =>
      eventually(async () => assert.ok((await control(name)).chosen, `${name} is not chosen`)),
    type: (label, text) => eventually(() => driver.type(label, text)),
    see: (wanted, patience) =>
      eventually(async () => {
        const text = await shownText();
        assert.ok(contains(text, wanted), `${wanted} should be on screen:\n${text}`);
      }, patience),
    seeNo: (unwanted, patience) =>
      eventually(async () => {
        const text = await shownText();
        assert.ok(!contains(text, unwanted), `${unwanted} should not be on screen:\n${text}`);
      }, patience),
    seeValue: (label, value) =>
      eventually(async () => assert.equal(await driver.valueOf(label), value)),
    /** The parts with this test id are as many as `patterns`, and match them in order. */
    seeParts: (testId, patterns, patience) =>
      eventually(async () => {
        const parts = (await driver.parts(testId)).map(asRead);
        assert.equal(parts.length, patterns.length, `${testId}: ${parts.join(' | ')}`);
        parts.forEach((part, index) => assert.match(part, patterns[index]));
      }, patience),
    /** The options on offer are exactly these. An option's name ends at its first comma. */
    seeOptions: (names) =>
      eventually(async () => {
        const options = (await driver.controls()).filter(({ role }) => role === 'radio');
        assert.deepEqual(
          options.map(({ label }) => label.split(',')[0]),
          names,
        );
      }),
    async restart() {
      await driver.close();
      await driver.open();
    },
    /** Puts this device down and picks up the one with this name, which keeps its own storage. */
    async switchTo(device) {
      await driver.close();
      await driver.open(device);
    },
  };
  return user;
}
