import { canAttachPhoto } from '@bmf/rules/entryStatus';
import { SLOTS } from '@bmf/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/molecules/Dialog';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { MarkupEditor } from '../../../components/organisms/MarkupEditor';
import { PhotoSlot } from '../../../components/organisms/PhotoSlot';
import { PhotoViewer } from '../../../components/organisms/PhotoViewer';
import { useCameraAccess } from '../../../hooks/entries/useCameraAccess';
import { draftProblemMessage } from '../../../utils/draftProblem';

/** The Before and After slots, and the full-screen views that they open. */
export function EntryPhotos({ draft, view, readOnly, openFile, style }) {
  const { t } = useTranslation('entry');
  const { entry, photos, captures, problem } = view;
  const camera = useCameraAccess(problem);
  const { confirm, confirmation } = useConfirm();
  const [opened, setOpened] = useState({});
  const close = () => setOpened({});

  const askFirst = (name, label, action) => async () => {
    const words = { title: t(`confirm.${name}Title`), message: t(`confirm.${name}Message`), label };
    if (await confirm({ ...words, icon: 'delete', tone: 'danger' })) action();
  };

  function openSettings() {
    if (!camera.openSettings) return setOpened({ browserHelp: true });
    draft.dismissProblem();
    return camera.openSettings();
  }

  const controlsOf = (slot) => ({
    camera: () => draft.takePhoto(slot, 'camera'),
    library: () => draft.takePhoto(slot, 'library'),
    settings: openSettings,
    view: () => setOpened({ viewed: slot }),
    markUp: () => setOpened({ marked: slot }),
    retry: () => draft.resumePhoto(slot),
    abandon: askFirst('abandon', t('discard'), () => draft.abandonPhoto(slot)),
    remove: slot === 'after' && askFirst('remove', t('confirm.remove'), draft.removeAfter),
  });

  const { viewed, marked, browserHelp } = opened;
  const markedPhoto = marked && photos[`${marked}Photo`];
  return (
    <>
      <View style={style}>
        {SLOTS.map((slot) => (
          <PhotoSlot
            key={slot}
            slot={slot}
            photo={photos[`${slot}Photo`]}
            capture={captures[slot]}
            isLocked={!canAttachPhoto(photos, slot)}
            isCameraDenied={camera.isDenied}
            readOnly={readOnly}
            openFile={openFile}
            on={controlsOf(slot)}
          />
        ))}
      </View>
      {viewed && (
        <PhotoViewer
          entry={{ label: entry?.label, ...photos }}
          slot={viewed}
          openFile={openFile}
          onClose={close}
        />
      )}
      {markedPhoto && (
        <MarkupEditor
          key={markedPhoto.id}
          photo={markedPhoto}
          title={t('photo.mark', { slot: t(`slot.${marked}`) })}
          openFile={openFile}
          failure={problem?.during === 'save' && draftProblemMessage(problem)}
          onSave={(marks) => draft.saveMarks(marked, marks)}
          onClose={close}
        />
      )}
      {browserHelp && (
        <Dialog
          title={t('camera.browserTitle')}
          onClose={() => {
            draft.dismissProblem();
            close();
          }}
        >
          <Text>{t('camera.browserSteps')}</Text>
        </Dialog>
      )}
      {confirmation}
    </>
  );
}
