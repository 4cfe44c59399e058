import { useTranslation } from 'react-i18next';
import { Button } from '../atoms/Button';

/** Shown only where one of `photos` has marks. */
export function MarksToggle({ photos, shown, onChange, style }) {
  const { t } = useTranslation('entry');
  if (!photos.some((photo) => photo?.marks?.length > 0)) return null;
  return (
    <Button
      mode="outlined"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={t(shown ? 'marks.hide' : 'marks.show')}
      onPress={() => onChange(!shown)}
      style={style}
    />
  );
}
