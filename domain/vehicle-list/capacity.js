import { bikeOf } from './index.js';

const CAPACITY = /^([5789]0|[1-9]\d{2,3})$/;
const MOST_CC = 2500;
const OTHER_UNIT = /^(th|km|kg|mm|hp|ps|years?)$/;
// Benelli's 251 and Morbidelli's 252 have 249 cc.
const NAMED_ABOVE_250 = /^25[1-5]$/;

const isSmall = ({ size_class }) => size_class === 'small_bike';

/** The least figure that can be cc without saying so. A Fat Boy's 114 is cubic inches. */
function leastCapacity({ makes, match }) {
  const models = match ? match.found[0].make.models : makes?.flatMap((make) => make.models);
  const hasSmall = models?.some(({ versions }) => versions.some(({ version }) => isSmall(version)));
  if (models && !hasSmall) return 150;
  return match ? 100 : 0;
}

export const isOtherUnit = (piece) => OTHER_UNIT.test(piece?.key);
export const saysCc = (pieces) => pieces.some(({ key }) => key === 'cc');

/** A motorcycle for each capacity typed beside the matched name. Y15ZR and MT-09 give none. */
export function bikesTyped(reading) {
  const { pieces, match } = reading;
  const least = leastCapacity(reading);
  return pieces.flatMap(({ key }, at) => {
    const inName = at >= match?.from && at < match.to;
    if (inName || !CAPACITY.test(key) || Number(key) > MOST_CC) return [];
    const unit = pieces[at + 1];
    const isOther =
      Number(key) < least ||
      NAMED_ABOVE_250.test(key) ||
      isOtherUnit(unit) ||
      pieces[at - 1]?.key === 'rm';
    return unit?.key === 'cc' || !isOther ? bikeOf(Number(key)) : [];
  });
}
