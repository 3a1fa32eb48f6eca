import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OPENAPI_FILE, openApiText } from '../../scripts/described-api.js';

test('docs/openapi.json is current (else run `npm run openapi`)', () => {
  assert.equal(readFileSync(OPENAPI_FILE, 'utf8'), openApiText());
});

test('every reference in it leads to a schema', () => {
  const text = openApiText();
  const referenced = new Set(
    Array.from(text.matchAll(/#\/components\/schemas\/(\w+)/g), ([, name]) => name),
  );
  assert.deepEqual([...referenced].sort(), Object.keys(JSON.parse(text).components.schemas).sort());
});
