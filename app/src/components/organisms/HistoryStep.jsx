import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../utils/entrySummary';
import { formatDateTime } from '../../utils/format';
import { Text } from '../atoms/Text';
import { FieldChanges } from '../molecules/FieldChanges';
import { TimelineStep } from '../molecules/TimelineStep';
import { ViewablePhoto } from './ViewablePhoto';

const ICONS = {
  created: 'map-marker-plus',
  edited: 'pencil',
  photo: 'camera',
  photo_removed: 'camera-off',
  marks: 'draw',
  sent_back: 'undo-variant',
  deleted: 'delete',
  restored: 'restore',
};

const sideOf = (fields, side) =>
  Object.fromEntries(Object.entries(fields).map(([name, change]) => [name, change[side]]));

export function HistoryStep({ change, label, openFile, isLast }) {
  const { t } = useTranslation('portal');
  const { kind, fields, lost, photo, slot = 'after', comment, acceptedByName } = change;
  return (
    <TimelineStep
      icon={ICONS[kind]}
      title={t(`history.kind.${kind}`, { slot: t(`slot.${slot}`) })}
      byline={joinFacts(
        change.byName,
        formatDateTime(change.at),
        change.resentByName && t('history.resentBy', { name: change.resentByName }),
        acceptedByName && t('history.acceptedBy', { name: acceptedByName }),
      )}
      aside={photo && <ViewablePhoto size={72} {...{ photo, slot, label, openFile }} />}
      isLast={isLast}
    >
      {fields && (
        <FieldChanges
          from={sideOf(fields, 'from')}
          to={sideOf(fields, 'to')}
          isFirst={kind === 'created'}
        />
      )}
      {Object.keys(lost ?? {}).length > 0 && (
        <>
          <Text variant="note" tone="warning">
            {t('history.lost')}
          </Text>
          <FieldChanges to={lost} />
        </>
      )}
      {change.superseded && (
        <Text variant="note" tone="warning">
          {t('history.superseded')}
        </Text>
      )}
      {Boolean(comment) && <Text selectable>{`“${comment}”`}</Text>}
    </TimelineStep>
  );
}
