import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import { Pill } from '../atoms/Pill';
import { CardActions } from '../molecules/CardActions';
import { StatusCard } from '../molecules/StatusCard';

const LOOKS = {
  active: { tone: 'info', icon: 'check-circle' },
  invited: { tone: 'accent', icon: 'email-outline' },
  deactivated: { tone: 'neutral', icon: 'account-off' },
};

function stateOf({ active, invited }) {
  if (!active) return 'deactivated';
  return invited ? 'invited' : 'active';
}

export function UserCard({ user, organisationName, isMe, actions }) {
  const { t } = useTranslation('office');
  const state = stateOf(user);
  const facts = [
    t(`role.${user.role}`),
    user.isAdmin && t('users.admin'),
    organisationName,
    user.role === 'technician' && t('projects.workload', { count: user.openProjectCount }),
    user.lastSyncAt && t('users.synced', { at: formatDateTime(user.lastSyncAt) }),
  ];
  return (
    <StatusCard
      testID="user-card"
      tone={LOOKS[state].tone}
      title={isMe ? t('users.you', { name: user.name }) : user.name}
      lines={[user.email, facts.filter(Boolean).join(' · ')]}
      pill={<Pill label={t(`users.state.${state}`)} {...LOOKS[state]} />}
    >
      <CardActions subject={user.name} actions={actions} />
    </StatusCard>
  );
}
