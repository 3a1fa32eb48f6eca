import { fetchManifest } from '../../api/sailingDesk';
import { manifestPage } from './manifest';
import { printPage, saveFile } from '../../documents/output';
import { useText } from '../../stores/language';
import { currentMarks } from '../../stores/ticks';
import { showToast } from '../../stores/toast';

/** The two ways to take away a sailing's list: `useSailingVehicles`'s data, ticked under `listKey`. */
export function useManifest({ sailing, yard, aboard, due }, listKey) {
  const text = useText();
  const { id, vessel, route_id, departs_on } = sailing;
  const sayFailed = () => showToast(text.manifest.failed(vessel), 'danger');

  function listed() {
    if (sailing.state !== 'planned') return aboard;
    const marks = currentMarks(listKey);
    const toLoad = yard.filter((one) => one.expected_sailing_id === id || marks?.[one.id]);
    return [...toLoad, ...aboard, ...due];
  }

  async function download() {
    // Reading the answer as text may drop the byte-order mark, which tells Excel that it is UTF-8.
    const content = (await fetchManifest(id)).replace(/^\uFEFF?/, '\uFEFF');
    await saveFile({ name: `manifest-${route_id}-${departs_on}.csv`, type: 'text/csv', content });
  }
  return {
    print: () => printPage(manifestPage(text, sailing, listed())).catch(sayFailed),
    download: () => download().catch(sayFailed),
  };
}
