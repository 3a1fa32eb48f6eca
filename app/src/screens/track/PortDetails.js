import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextVisit, portDetails, whatToBring } from '@seberang/domain/port-visit';
import { Icon } from '../../components/kit/Icon';
import { MenuRow } from '../../components/kit/MenuRow';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { BringList } from '../../components/operator/BringList';
import { PhoneLink } from '../../components/operator/ContactLinks';
import { useLanguage, useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

const Fact = ({ icon, ...props }) => (
  <View style={styles.fact}>
    <Icon name={icon} size={18} />
    <Text variant="small" colour={colours.label} style={layout.fill} {...props} />
  </View>
);

/** The next visit's port and papers, and a sheet of them. Nothing if the operator gave neither. */
function useVisit(booking, operator) {
  const text = useText();
  const [shown, setShown] = useState(false);
  const visit = nextVisit(booking.status);
  const items = whatToBring(operator, visit, useLanguage());
  const { id, terminal, address, hours, phone } = portDetails(operator, visit, booking.route_id);
  if (!terminal && !address && !hours && !phone && !items.length) return undefined;

  const title = text.visits[visit].where;
  const sheet = shown && (
    <Sheet title={title} subtitle={text.ports[id]} onClose={() => setShown(false)}>
      <View testID="port-sheet" style={layout.tightStack}>
        {terminal && <Text variant="strong">{terminal}</Text>}
        {address && (
          <Fact selectable icon="map-marker-outline">
            {address}
          </Fact>
        )}
        {hours && <Fact icon="clock-outline">{hours}</Fact>}
        {phone && <PhoneLink phone={phone} />}
        <BringList operator={operator} visit={visit} />
      </View>
    </Sheet>
  );
  const place = [terminal, address].filter(Boolean).join(' · ').replaceAll('\n', ', ');
  return { title, place, hours, phone, items, sheet, open: () => setShown(true) };
}

/** The port and what to bring, cut to a few lines so that the timeline stays in view. */
export function PortSummary({ booking, operator }) {
  const text = useText();
  const port = useVisit(booking, operator);
  if (!port) return null;
  const { title, place, hours, phone, items } = port;
  const papers = items.length > 0 && text.visits.papers(items);
  const facts = [
    ['map-marker-outline', place, 2],
    ['clock-outline', hours, 2],
    ['file-document-check-outline', papers, 5],
    ['phone', !place && !hours && phone, 1],
  ].filter(([, words]) => words);
  return (
    <>
      <Touchable
        testID="port-summary"
        aria-label={[title, ...facts.map(([, words]) => words)].join(', ')}
        onPress={port.open}
        style={styles.summary}
      >
        <View style={styles.facts}>
          {facts.map(([icon, words, lines]) => (
            <Fact key={icon} icon={icon} numberOfLines={lines}>
              {words}
            </Fact>
          ))}
        </View>
        <Icon name="chevron-right" size={24} colour={colours.label} />
      </Touchable>
      {port.sheet}
    </>
  );
}

/** The same behind a row, for while the visit is not the next thing to do. */
export function PortRow({ booking, operator }) {
  const port = useVisit(booking, operator);
  if (!port) return null;
  return (
    <>
      <MenuRow icon="anchor" label={port.title} onPress={port.open} />
      {port.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
  facts: { flex: 1, gap: 2 },
  fact: { flexDirection: 'row', gap: 6 },
});
