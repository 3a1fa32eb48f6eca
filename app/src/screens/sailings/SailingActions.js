import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../stores/connection';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { colours, space } from '../../styles/theme';
import { TextButton } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';

/** What can be done with a sailing besides moving it. `removal` is the write that removes it. */
export function SailingActions({ sailing, manifest, removal }) {
  const text = useText();
  const words = text.sailings;
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const whileOffline = useOffline() && { disabled: true, colour: colours.ahead };
  const planned = sailing.state === 'planned';

  function ask() {
    removal.reset();
    setAsking(true);
  }
  function onSuccess() {
    showToast(words.removed(sailing.vessel));
    setAsking(false);
    navigation.goBack();
  }

  return (
    <View style={styles.actions}>
      {sailing.state !== 'arrived' && (
        <TextButton
          icon="calendar-edit"
          label={planned ? words.edit : words.changeDate}
          onPress={() => navigation.navigate('EditSailing', { id: sailing.id })}
          {...whileOffline}
        />
      )}
      {planned ? (
        <TextButton icon="delete-outline" label={words.remove} onPress={ask} {...whileOffline} />
      ) : (
        <>
          <TextButton icon="printer" label={text.manifest.print} onPress={manifest.print} />
          <TextButton
            icon="download"
            label={text.manifest.download}
            onPress={manifest.download}
            {...whileOffline}
          />
        </>
      )}
      {asking && (
        <ConfirmSheet
          title={words.removeTitle(sailing.vessel)}
          body={words.removeBody(sailing)}
          confirm={words.confirmRemove}
          keep={words.keep}
          write={removal}
          onConfirm={() => removal.send({}, { onSuccess })}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
