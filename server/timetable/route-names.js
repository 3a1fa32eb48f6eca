import { catalogueOf, LANGUAGES } from '../../domain/language.js';
import { destinationOf, originOf, ROUTE_IDS } from '../../domain/routes.js';
import { tidy } from '../../domain/text.js';

const keyOf = (text) =>
  tidy(text)
    .toLowerCase()
    .replace(/\b(?:port|pelabuhan|from|dari|to|ke)\b|[^a-z]/g, '');

const namesOf = (port) => [port, ...LANGUAGES.map((language) => catalogueOf(language).ports[port])];

const ROUTES = new Map(
  ROUTE_IDS.flatMap((id) =>
    namesOf(originOf(id)).flatMap((from) =>
      namesOf(destinationOf(id)).map((to) => [keyOf(`${from} ${to}`), id]),
    ),
  ),
);

/** The route that "klg-kch", "Port Klang - Kuching" or "Klang ke Kuching" names, if any. */
export const routeNamed = (text) => ROUTES.get(keyOf(text));
