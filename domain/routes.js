export const PORT_IDS = ['KLG', 'BKI', 'KCH'];
export const ROUTE_IDS = ['KLG-BKI', 'BKI-KLG', 'KLG-KCH', 'KCH-KLG'];

export const originOf = (routeId) => routeId.split('-')[0];
export const destinationOf = (routeId) => routeId.split('-')[1];
