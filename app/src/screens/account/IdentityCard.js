import { View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';

export function IdentityCard({ profile }) {
  const text = useText();
  return (
    <Card style={layout.row}>
      <IconDisc name={profile.role === 'staff' ? 'account-hard-hat' : 'account'} size={56} />
      <View style={layout.fill}>
        <Text variant="lead">{profile.full_name}</Text>
        <Hint>{profile.email}</Hint>
        <Hint>{text.profile.roles[profile.role]}</Hint>
      </View>
    </Card>
  );
}
