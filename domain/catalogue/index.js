// One line a language. Each folder has the same entries, which a test checks.
export * as en from './en/index.js';
export * as ms from './ms/index.js';
