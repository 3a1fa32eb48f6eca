import { useMe, useSaveProfile } from '../../api/account';
import { useOperator } from '../../api/operator';
import { useMailWrites } from '../../api/mailUpdates';
import { signOut } from '../../api/session';
import { IdentityCard } from './IdentityCard';
import { LanguageCard } from './LanguageSwitch';
import { ProfileForm } from './ProfileForm';
import { SignOut } from './SignOut';
import { Card } from '../../components/kit/Card';
import { TitleHeader } from '../../components/kit/Header';
import { MenuRow } from '../../components/kit/MenuRow';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { OperatorContact } from './OperatorContact';
import { NewsCard } from './NewsCard';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';

export function ProfileScreen({ navigation }) {
  const text = useText();
  const profile = useProfile();
  const me = useMe();
  const save = useSaveProfile();
  const operator = useOperator().data;
  const mailWrites = useMailWrites();
  const isCustomer = profile.role === 'customer';

  return (
    <Screen inTabs header={<TitleHeader title={text.profile.title} />}>
      <ScrollArea>
        <IdentityCard profile={profile} />
        <ProfileForm profile={profile} write={save} />
        {isCustomer && <NewsCard mailWrites={mailWrites} />}
        <LanguageCard />
        <Card>
          <MenuRow
            icon="lock-reset"
            label={text.password.title}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <MenuRow
            icon="shield-lock-outline"
            label={text.profile.privacy}
            onPress={() => navigation.navigate('Privacy')}
          />
          {isCustomer && (
            <MenuRow
              icon="account-remove-outline"
              tone="danger"
              label={text.profile.deletion}
              detail={me.data?.deletion_request ? text.profile.deletionPending : undefined}
              onPress={() => navigation.navigate('Deletion')}
            />
          )}
        </Card>
        {isCustomer && <OperatorContact operator={operator} />}
        <SignOut onSignOut={signOut} />
      </ScrollArea>
    </Screen>
  );
}
