import type { Link } from '@gift-discovery/domain/api/invites';
import { dayOf } from '@gift-discovery/domain/days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRemoveMemberMutation } from '@/store/api/invitesApi';
import { space } from '@/theme/metrics';

type Member = Link['members'][number];

export function Members({ link: { token, members } }: { link: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, choose] = useState<Member | null>(null);

  return (
    <View>
      <SectionHeader
        title={t('sharing.invite.members')}
        trailing={
          members.length > 0 && (
            <Text variant="caption" color="faint">
              {t('sharing.invite.memberCount', { count: members.length })}
            </Text>
          )
        }
      />
      {members.length === 0 && (
        <Text variant="label" color="faint">
          {t('sharing.invite.nobody')}
        </Text>
      )}
      <View style={styles.rows}>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={t('sharing.invite.since', {
              day: format.day(dayOf(new Date(member.joinedAt)), 'dayMonth'),
            })}
            trailing={
              <Button
                compact
                variant="neutral"
                label={t('common.remove')}
                accessibilityLabel={t('sharing.invite.remove', { name: member.name })}
                onPress={() => choose(member)}
              />
            }
          />
        ))}
      </View>
      {chosen && <RemovalQuestion token={token} member={chosen} onClose={() => choose(null)} />}
    </View>
  );
}

interface RemovalQuestionProps {
  token: string;
  member: Member;
  onClose: () => void;
}

function RemovalQuestion({ token, member, onClose }: RemovalQuestionProps): ReactNode {
  const { t } = useTranslation();
  const [removeMember, { isLoading, error }] = useRemoveMemberMutation();

  async function remove(): Promise<void> {
    const answer = await removeMember({ token, memberId: member.id });
    if (!answer.error) onClose();
  }

  return (
    <ConfirmSheet
      open
      title={t('sharing.invite.removeTitle', { name: member.name })}
      message={t('sharing.invite.removeMessage')}
      confirmLabel={t('common.remove')}
      busy={isLoading}
      error={error}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
