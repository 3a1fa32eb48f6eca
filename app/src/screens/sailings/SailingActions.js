import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../stores/connection';
import { useText } from '../../stores/language';
import { colours, space } from '../../styles/theme';
import { TextButton } from '../../components/kit/Button';

/** What can be done with a sailing besides moving it. `compact` shows the icons alone. */
export function SailingActions({ sailing, manifest, onRemove, compact }) {
  const text = useText();
  const words = text.sailings;
  const navigation = useNavigation();
  const whileOffline = useOffline() && { disabled: true, colour: colours.ahead };
  const planned = sailing.state === 'planned';
  const named = (name) => (compact ? { spoken: name, style: styles.icon } : { label: name });

  return (
    <View style={[styles.actions, !compact && styles.spaced]}>
      {sailing.state !== 'arrived' && (
        <TextButton
          icon="calendar-edit"
          {...named(planned ? words.edit : words.changeDate)}
          onPress={() => navigation.navigate('EditSailing', { id: sailing.id })}
          {...whileOffline}
        />
      )}
      <TextButton
        icon="printer"
        {...named(planned ? text.manifest.printLoadingList : text.manifest.print)}
        onPress={manifest.print}
      />
      <TextButton
        icon={planned ? 'delete-outline' : 'download'}
        {...named(planned ? words.remove : text.manifest.download)}
        onPress={planned ? onRemove : manifest.download}
        {...whileOffline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  spaced: { columnGap: space.l },
  icon: { justifyContent: 'center' },
});
