import { StyleSheet, View } from 'react-native';
import { nextVisit, portOf, whatToBring } from '@seberang/domain/port-visit';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Card } from '../../components/kit/Card';
import { Icon, IconDisc } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';
import { BringList } from '../../components/operator/BringList';
import { PhoneLink } from '../../components/operator/ContactLinks';

const Fact = ({ icon, children }) => (
  <View style={styles.fact}>
    <Icon name={icon} size={18} />
    <Text selectable variant="small" colour={colours.label} style={layout.fill}>
      {children}
    </Text>
  </View>
);

/** Where the customer must go next, and what to bring. Nothing when the operator says neither. */
export function PortCard({ booking, operator }) {
  const text = useText();
  const visit = nextVisit(booking.status);
  if (!visit) return null;
  const port = portOf(visit, booking.route_id);
  const { terminal, address, hours, phone } = operator?.ports?.[port] ?? {};
  const located = terminal || address || hours || phone;
  if (!located && !whatToBring(operator, visit).length) return null;

  return (
    <Card testID="port-card">
      {located && (
        <View style={layout.tightStack}>
          <View style={layout.row}>
            <IconDisc tile name="anchor" size={44} />
            <View style={layout.fill}>
              <Text variant="lead" heading={2}>
                {text.visits[visit].where}
              </Text>
              <Hint>{text.ports[port]}</Hint>
            </View>
          </View>
          {terminal && <Text variant="strong">{terminal}</Text>}
          {address && <Fact icon="map-marker-outline">{address}</Fact>}
          {hours && <Fact icon="clock-outline">{hours}</Fact>}
          {phone && (
            <View style={styles.link}>
              <PhoneLink phone={phone} />
            </View>
          )}
        </View>
      )}
      <BringList operator={operator} visit={visit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 6 },
  // The link's touch target is taller than the line that it stands on.
  link: { marginVertical: -space.s },
});
