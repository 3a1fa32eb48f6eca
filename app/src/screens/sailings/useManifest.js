import { fetchManifest } from '../../api/sailingDesk';
import { manifestPage } from './manifest';
import { printPage, saveFile } from '../../documents/output';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';

/** The two ways to take a sailing's manifest away. `vehicles` is `useSailingVehicles`'s data. */
export function useManifest(vehicles) {
  const text = useText();
  const { id, vessel, route_id, departs_on } = vehicles.sailing;
  const sayFailed = () => showToast(text.manifest.failed(vessel), 'danger');

  async function download() {
    // Reading the answer as text may drop the byte-order mark, which tells Excel that it is UTF-8.
    const content = (await fetchManifest(id)).replace(/^\uFEFF?/, '\uFEFF');
    await saveFile({ name: `manifest-${route_id}-${departs_on}.csv`, type: 'text/csv', content });
  }
  return {
    print: () => printPage(manifestPage(text, vehicles)).catch(sayFailed),
    download: () => download().catch(sayFailed),
  };
}
