import { DeferredOffscreen } from '../../components/kit/DeferredOffscreen';
import { Language, useLanguage } from '../../stores/language';
// What only one role's screens use is still read at the start, so that no screen shows it late.
import '../../stores/desk';
import '../../stores/fareCheck';
import '../../stores/ticks';

/**
 * Each role's screens, starting with its first, as `[component, address under /app/, options]`.
 * A role's code is run only when someone has that role, which shortens the start.
 *
 * - `tab`: its icon in the tab bar, where its title is `text.tabs[name]`.
 * - `query`: the params that its address keeps, besides the path's. No other param is ever shown.
 * - `over`: the screen beneath it when it is opened by its address. By default, the first.
 * - `needs(params)`: when false, its address opens the screen beneath instead.
 * - `ahead`: the screens that usually follow, which are rendered while this one is read.
 */
const TABLES = {
  visitor: () => require('./visitor').screens,
  customer: () => require('./customer').screens,
  staff: () => require('./staff').screens,
};

/** Out of sight, a screen is drawn or translated in slices, so that a tap does not wait for it. */
const yielding = (Component) =>
  function Yielding(props) {
    return (
      <DeferredOffscreen>
        <Language value={useLanguage()}>
          <Component {...props} />
        </Language>
      </DeferredOffscreen>
    );
  };

/** A role's rows of the table, by name, each as one object. */
export const screensOf = (role) =>
  Object.fromEntries(
    Object.entries(TABLES[role]()).map(([name, [component, path, options]]) => [
      name,
      { name, component: yielding(component), path, ...options },
    ]),
  );
