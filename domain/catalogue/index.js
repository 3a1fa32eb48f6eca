// One line a language. Each folder has the same entries, which a test checks.
export { en } from './en/index.js';
export { ms } from './ms/index.js';
