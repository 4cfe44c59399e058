import { DETAIL_FIELDS } from '@bmf/rules/entrySchemas';
import { useTranslation } from 'react-i18next';
import { detailText } from '../../utils/entrySummary';
import { Text } from '../atoms/Text';

function pinChangeIn(fields) {
  if (['floorPlanId', 'x', 'y'].some((name) => name in fields)) return 'pinMoved';
  return fields.pinNeedsCheck === false && 'pinConfirmed';
}

function Change({ label, text }) {
  return (
    <Text selectable>
      <Text muted>{`${label}: `}</Text>
      {text}
    </Text>
  );
}

/** The values in `to`, each after its earlier one where `from` is given. */
export function FieldChanges({ from, to, isFirst }) {
  const { t } = useTranslation('portal');
  const shown = (values, name) => detailText(name, values[name]) ?? t('change.empty');
  const names = DETAIL_FIELDS.filter((name) => name in to && !(isFirst && to[name] === null));
  const pinChange = !isFirst && pinChangeIn(to);
  return (
    <>
      {names.map((name) => (
        <Change
          key={name}
          label={t(`field.${name}`)}
          text={
            from && !isFirst
              ? t('change.fromTo', { from: shown(from, name), to: shown(to, name) })
              : shown(to, name)
          }
        />
      ))}
      {pinChange && <Change label={t('change.pin')} text={t(`change.${pinChange}`)} />}
    </>
  );
}
