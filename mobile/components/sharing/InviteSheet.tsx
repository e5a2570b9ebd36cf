import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Invite } from '@/hooks/sharing/useInvite';
import { radius, size, space } from '@/theme/metrics';

import { LinkPanel } from './LinkPanel';
import { Members } from './Members';
import { RevokeButton } from './RevokeButton';

export function InviteSheet({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      open={invite.isOpen}
      title={t(`sharing.invite.title.${invite.target}`)}
      subtitle={t(`sharing.invite.reach.${invite.target}`)}
      onClose={invite.close}
    >
      <Content invite={invite} />
    </Sheet>
  );
}

function Content({
  invite: { linkToShare: link, error, open, close },
}: {
  invite: Invite;
}): ReactNode {
  if (error) return <ErrorState error={error} onRetry={open} />;
  if (!link) {
    return (
      <Loading style={styles.skeleton}>
        <Skeleton width="100%" height={size.input} radius={radius.card} />
        <Skeleton width="100%" height={size.input} radius={radius.pill} />
        <Skeleton width="100%" height={164} radius={radius.tile} />
        <Skeleton width="100%" height={120} radius={radius.card} />
      </Loading>
    );
  }
  return (
    <>
      <LinkPanel link={link} />
      <Members link={link} />
      <RevokeButton token={link.token} onRevoked={close} />
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: space.md } });
