import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { VISITS, whatToBring } from '@seberang/domain/port-visit';
import { useLanguage, useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { TextButton } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

/** The operator's list for one visit, under its heading. Nothing when there is none. */
export function BringList({ operator, visit }) {
  const text = useText();
  const items = whatToBring(operator, visit, useLanguage());
  if (!items.length) return null;
  return (
    <View style={layout.tightStack}>
      <Text variant="strong" heading={3}>
        {text.visits[visit].bring}
      </Text>
      <View role="list" style={layout.tightStack}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <Icon name="file-document-check-outline" />
            <Text variant="small" colour={colours.label} style={layout.fill}>
              {item}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Opens the lists for both ends in a sheet. Nothing when the operator has given none. */
export function BringLink({ operator }) {
  const text = useText();
  const [open, setOpen] = useState(false);
  if (!VISITS.some((visit) => whatToBring(operator, visit).length)) return null;
  return (
    <>
      <TextButton
        icon="clipboard-list-outline"
        label={text.bring.title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet {...text.bring} onClose={() => setOpen(false)}>
          {VISITS.map((visit) => (
            <BringList key={visit} operator={operator} visit={visit} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { flexDirection: 'row', gap: space.s } });
