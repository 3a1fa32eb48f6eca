import { sailingsAt } from '@seberang/domain/sailing-desk';
import { useDeskSailings } from '../../api/sailingDesk';
import { DeskHeader } from '../../components/desk/DeskHeader';
import { Button } from '../../components/kit/Button';
import { List } from '../../components/kit/List';
import { Screen } from '../../components/kit/Screen';
import { SailingCard } from './SailingCard';
import { useOffline } from '../../stores/connection';
import { usePort } from '../../stores/desk';
import { useText } from '../../stores/language';

export function SailingsScreen({ navigation }) {
  const words = useText().sailings;
  const port = usePort();
  const offline = useOffline();
  const sailings = useDeskSailings();
  const data = sailings.data && sailingsAt(sailings.data, port);
  const open = ({ id }) => navigation.navigate('Sailing', { id });

  return (
    <Screen inTabs header={<DeskHeader title={words.title} resource={sailings} />}>
      <List
        resource={{ ...sailings, data }}
        renderItem={({ item }) => <SailingCard sailing={item} onOpen={open} />}
        empty={{ icon: 'ferry', title: words.empty, body: words.emptyBody }}
        header={
          <Button
            look="secondary"
            icon="plus"
            label={words.add}
            disabled={offline}
            onPress={() => navigation.navigate('AddSailing')}
          />
        }
      />
    </Screen>
  );
}
