import { ROUTE_IDS } from '@seberang/domain/routes';
import { STATUSES } from '@seberang/domain/status';
import { StyleSheet, View } from 'react-native';
import { usePort } from '../../stores/desk';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { space, TOUCH_TARGET } from '../../styles/theme';
import { useTextColumn, useWide } from '../../components/kit/measures';
import { SelectField } from '../../components/kit/SelectField';
import { Hint } from '../../components/kit/Text';
import { PortQuestion } from '../../components/desk/PortChoice';
import { PortLists } from './PortLists';

function Filters({ filter, onChange }) {
  const text = useText();
  const words = text.queue;
  const statuses = STATUSES.map((status) => [status, text.statuses[status]]);
  const routes = ROUTE_IDS.map((id) => [id, text.route(id)]);
  return (
    <View style={layout.wrap}>
      <SelectField
        compact
        label={text.labels.status}
        options={[[undefined, words.allStatuses], ...statuses]}
        value={filter.status}
        onChange={(status) => onChange({ status, list: undefined })}
      />
      <SelectField
        compact
        label={text.labels.route}
        options={[[undefined, words.allRoutes], ...routes]}
        value={filter.route}
        onChange={(route) => onChange({ route })}
      />
    </View>
  );
}

const toList = (list) => ({ list, status: undefined });

/** The port's lists and the filters. A list stands for a status, so each clears the other. */
export function QueueControls({ filter, counts, searching, onDown, onChange }) {
  const text = useText();
  const wide = useWide();
  const port = usePort();
  const listsColumn = useTextColumn(440);
  return (
    <View style={wide ? layout.spread : layout.tightStack}>
      <View style={wide && [listsColumn, styles.lists]}>
        {port ? (
          <PortLists
            counts={counts}
            value={searching ? undefined : filter.list}
            onDown={(list) => onDown(toList(list))}
            onChange={(list) => onChange(toList(list))}
          />
        ) : (
          <PortQuestion onDown={(picked) => onDown({}, picked)} />
        )}
      </View>
      {searching ? (
        <View style={styles.searching}>
          <Hint>{text.queue.searchingAll}</Hint>
        </View>
      ) : (
        <Filters filter={filter} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lists: { flexGrow: 0 },
  searching: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.xs },
});
