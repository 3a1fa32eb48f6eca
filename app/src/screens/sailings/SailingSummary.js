import { destinationOf, originOf } from '@seberang/domain/routes';
import { View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, tones } from '../../styles/theme';
import { Text } from '../../components/kit/Text';
import { SailingActions } from './SailingActions';
import { SailingTicket, useSailingMarks } from './SailingCard';

/** A sailing's ticket and its actions. `compact` is for a short screen, whose room goes to the list. */
export function SailingSummary(props) {
  const { sailing, compact } = props;
  const text = useText();
  const warning = useSailingMarks(sailing).find(({ tone }) => tone === 'warning');
  const actions = <SailingActions {...props} />;
  if (!compact) {
    return (
      <>
        <SailingTicket sailing={sailing} />
        {actions}
      </>
    );
  }
  const towns = [originOf, destinationOf].map(
    (portOf) => text.queue.towns[portOf(sailing.route_id)],
  );
  const dates = [sailing.departs_on, sailing.arrives_on].map(text.shortDate);
  return (
    <View style={layout.tightRow}>
      <View style={layout.fill}>
        <Text variant="label">{towns.join(' → ')}</Text>
        <Text variant="caption" colour={warning ? tones.warning.ink : colours.secondary}>
          {`${dates.join(' – ')} · ${warning?.label ?? text.sailings.states[sailing.state]}`}
        </Text>
      </View>
      {actions}
    </View>
  );
}
