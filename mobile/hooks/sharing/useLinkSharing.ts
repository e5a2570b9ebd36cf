import type { Link } from '@gift-discovery/domain/api/invites';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { canShare, shareLink } from '@/services/shareLink';
import { showToast } from '@/services/toast';

/** The message names neither an event nor a person: it may show on anyone's lock screen. */
export function useLinkSharing({ url, target }: Link): { copy(): void; share(): void } {
  const { t } = useTranslation();
  const fail = (): void => showToast({ tone: 'error', message: t('sharing.invite.failed') });

  function copy(): void {
    setStringAsync(url).then(
      (copied) =>
        copied ? showToast({ tone: 'success', message: t('sharing.invite.copied') }) : fail(),
      fail,
    );
  }

  function share(): void {
    shareLink(t(`sharing.invite.message.${target}`), url).catch(fail);
  }

  return { copy, share: canShare ? share : copy };
}
