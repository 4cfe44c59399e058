import { useTranslation } from 'react-i18next';
import { Text } from '../atoms/Text';

/** In words, whatever earns a pin its red mark. */
export function PinWarnings({ pin }) {
  const { t } = useTranslation('plan');
  const warnings = [
    pin.sentBack && t('sentBack', { comment: pin.sentBack.comment }),
    pin.pinNeedsCheck && t('needsCheck'),
    pin.syncState === 'failed' && t('syncFailed'),
  ];
  return warnings.filter(Boolean).map((warning) => (
    <Text key={warning} variant="note" tone="danger" numberOfLines={3}>
      {warning}
    </Text>
  ));
}
