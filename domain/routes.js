const PORTS = { KLG: 'Port Klang', BKI: 'Port Kota Kinabalu', KCH: 'Port Kuching' };

export const ROUTE_IDS = ['KLG-BKI', 'BKI-KLG', 'KLG-KCH', 'KCH-KLG'];

export function routePorts(routeId) {
  const [origin, destination] = routeId.split('-');
  return { origin_port: PORTS[origin], destination_port: PORTS[destination] };
}
