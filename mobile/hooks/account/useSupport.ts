import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { errorText } from '@/locales/errorText';
import { showToast } from '@/services/toast';
import { useGetSupportQuery } from '@/store/api/accountsApi';

export interface Support {
  /** Unknown until the server has been reached. */
  address: string | undefined;
  write: (subject: string) => void;
  copyAddress: () => void;
}

export function useSupport(): Support {
  const { t } = useTranslation();
  const { data, refetch } = useGetSupportQuery(undefined);

  async function withAddress(act: (address: string) => Promise<void>): Promise<void> {
    const answer = data ? { data, error: undefined } : await refetch();
    if (answer.data) await act(answer.data.email);
    else showToast({ tone: 'error', message: errorText(answer.error) });
  }

  async function copy(address: string): Promise<void> {
    const copied = await setStringAsync(address).catch(() => false);
    showToast(
      copied ? { tone: 'success', message: t('settings.support.copied') } : { message: address },
    );
  }

  async function compose(address: string, subject: string): Promise<void> {
    await openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showToast({
        message: t('settings.support.noMailApp', { address }),
        action: { label: t('settings.support.copy'), onPress: () => void copy(address) },
      }),
    );
  }

  return {
    address: data?.email,
    write: (subject) => void withAddress((address) => compose(address, subject)),
    copyAddress: () => void withAddress(copy),
  };
}
