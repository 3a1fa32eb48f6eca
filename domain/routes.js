/** A route's id is its two ports, in the order of the crossing. */
export const ROUTE_IDS = ['KLG-BKI', 'BKI-KLG', 'KLG-KCH', 'KCH-KLG'];
export const PORT_IDS = [...new Set(ROUTE_IDS.flatMap((routeId) => routeId.split('-')))];

export const originOf = (routeId) => routeId.split('-')[0];
export const destinationOf = (routeId) => routeId.split('-')[1];
