import { savedStore } from './savedStore';

export const SIGNED_OUT = {
  token: null,
  profile: null,
  /** A language that this user has chosen, until the server has it for their mail. */
  languageToSave: null,
  /** Set when the server ended the session, to fill in the sign-in form. */
  expiredEmail: null,
  /** Whose session that was, to ask later whether the account has been deleted since. */
  expiredId: null,
  /** Set when the account turned out to be deleted, until the user has been told. */
  deleted: false,
  /** The role of the account that expired or was deleted. */
  pastRole: null,
};

/** The only place that holds the token. api/session.js starts and ends it. */
export const useSession = savedStore('session', SIGNED_OUT);

export const useProfile = () => useSession((session) => session.profile);
export const currentUserId = () => useSession.getState().profile?.id;

export const dismissDeleted = () => useSession.setState({ deleted: false });

/** Saves these fields of a profile, unless its owner has signed out or nothing in them is new. */
export function rememberProfile(fields) {
  const { profile } = useSession.getState();
  const isNew = Object.entries(fields).some(([name, value]) => profile?.[name] !== value);
  if (isNew && fields.id === profile?.id) {
    useSession.setState({ profile: { ...profile, ...fields } });
  }
}
