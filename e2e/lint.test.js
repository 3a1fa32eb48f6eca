import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: fileURLToPath(new URL('..', import.meta.url)) });

async function complaints(markup) {
  const source = `export const Example = ({ Text, text }) => text && ${markup};`;
  const [{ messages }] = await eslint.lintText(source, { filePath: 'app/src/screens/Example.js' });
  return messages.map(({ message }) => message);
}

test('ESLint refuses literal text in a screen, shown or spoken', async () => {
  for (const markup of [
    '<Text>Hello</Text>',
    "<Text>{text.name ?? 'Hello'}</Text>",
    '<Text>{`Hello ${text.name}`}</Text>',
    '<Text aria-label="Hello" />',
  ]) {
    assert.deepEqual(await complaints(markup), ['Words live in domain/catalogue.'], markup);
  }
  assert.deepEqual(await complaints('<Text variant="lead">{text.name}</Text>'), []);
});
