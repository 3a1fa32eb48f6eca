export const welcome = {
  title: 'Your vehicle,\nacross the sea',
  body: 'Ship your car or motorcycle between Port Klang and Kota Kinabalu or Kuching. See the fare first, then follow it until you collect it.',
};
