/** Node's test runner sets the variable. Jest and the browser's tests set the global. */
export const isTestRun = globalThis.STRICT_CATALOGUE ?? globalThis.process?.env?.NODE_TEST_CONTEXT;

// `null` is a choice not yet made. JavaScript and React ask any object for the others.
const MAY_BE_MISSING = ['null', 'then', 'toJSON', '$$typeof'];

/** Makes `group`, and every group of words inside it, throw when asked for a key that it lacks. */
export function refuseUnknownKeys(group, path) {
  if (typeof group !== 'object' || Array.isArray(group)) return;
  for (const [key, inner] of Object.entries(group)) refuseUnknownKeys(inner, `${path}.${key}`);
  // A lookup reaches the prototype only when the group lacks the key.
  const get = (plain, key) => {
    if (typeof key === 'symbol' || key in plain || MAY_BE_MISSING.includes(key)) return plain[key];
    throw new Error(`${path} has no "${key}"`);
  };
  Object.setPrototypeOf(group, new Proxy({}, { get }));
}
