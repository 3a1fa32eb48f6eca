import { routes } from '../../../scripts/described-api.js';

export { routes };

/** The route that answers `method` on `path`, if there is one. */
export function routeOf(method, path) {
  const matches = ({ url }) => new RegExp(`^${url.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(path);
  return routes.find((route) => route.method === method && matches(route));
}
