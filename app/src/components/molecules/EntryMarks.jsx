import { useTranslation } from 'react-i18next';
import { Pill } from '../atoms/Pill';

const MARKS = [
  ['failed', 'danger', 'cloud-alert', (entry) => entry.syncState === 'failed'],
  ['unsent', 'info', 'cloud-upload-outline', (entry) => entry.syncState === 'local'],
  ['uploading', 'warning', 'cloud-upload-outline', (entry) => entry.photosUploading?.length > 0],
  ['sentBack', 'danger', 'undo-variant', (entry) => entry.sentBack],
  ['pinNeedsCheck', 'danger', 'map-marker-question', (entry) => entry.pinNeedsCheck],
];

/** Whatever needs saying about an entry besides its status. */
export function EntryMarks({ entry }) {
  const { t } = useTranslation('portal');
  return MARKS.filter(([, , , applies]) => applies(entry)).map(([name, tone, icon]) => (
    <Pill key={name} quiet tone={tone} icon={icon} label={t(`mark.${name}`)} />
  ));
}
