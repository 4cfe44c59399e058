import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useState } from 'react';

/** `outcome` is copied, notCopied or noMail, once there is something to say. */
export function useInvitationSharing({ user, inviteUrl }, { subject, body }) {
  const [outcome, setOutcome] = useState();
  const [address, title, text] = [user.email, subject, body].map(encodeURIComponent);
  return {
    outcome,
    copy: async () => setOutcome((await setStringAsync(inviteUrl)) ? 'copied' : 'notCopied'),
    mail: () =>
      openURL(`mailto:${address.replace('%40', '@')}?subject=${title}&body=${text}`).catch(() =>
        setOutcome('noMail'),
      ),
  };
}
