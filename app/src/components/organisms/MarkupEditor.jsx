import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStrokes } from '../../hooks/photos/useStrokes';
import { colours, sizes, space, tones } from '../../themes/theme';
import { useUnloadGuard } from '../../utils/useUnloadGuard';
import { Button } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { Touchable } from '../atoms/Touchable';
import { ActionRow } from '../molecules/ActionRow';
import { DrawingSurface } from '../molecules/DrawingSurface';
import { Notice } from '../molecules/Notice';
import { PhotoStage } from '../molecules/PhotoStage';
import { useConfirm } from '../molecules/useConfirm';

// One of these stands out on brick, on grey board and on red sealant.
const PENS = { red: tones.danger.main, gold: colours.accent, white: colours.surface };

function Pens({ colour, onChange }) {
  const { t } = useTranslation('entry');
  return (
    <View role="radiogroup" aria-label={t('marks.pen')} style={styles.group}>
      {Object.entries(PENS).map(([name, pen]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`marks.colour.${name}`)}
          aria-checked={pen === colour}
          onPress={() => onChange(pen)}
          style={[styles.pen, pen === colour && styles.chosenPen]}
        >
          <View style={[styles.ink, { backgroundColor: pen }]} />
        </Touchable>
      ))}
    </View>
  );
}

/** Drawing on a photo, full screen. It stays open, showing `failure`, unless `onSave` gives true. */
export function MarkupEditor({ photo, title, openFile, failure, onSave, onClose }) {
  const { t } = useTranslation('entry');
  const { marks, refusal, isChanged, add, undo, redo, clear } = useStrokes(photo.marks ?? []);
  const [colour, setColour] = useState(PENS.red);
  const [isSaving, setSaving] = useState(false);
  const { confirm, confirmation } = useConfirm();
  useUnloadGuard(isChanged);

  async function save() {
    setSaving(true);
    if (!isChanged || (await onSave(marks))) onClose();
    else setSaving(false);
  }

  async function close() {
    const question = {
      title: t('marks.discardTitle'),
      message: t('marks.discardMessage'),
      label: t('discard'),
      cancelLabel: t('marks.keepDrawing'),
      icon: 'delete',
      tone: 'danger',
    };
    if (!isChanged || (await confirm(question))) onClose();
  }

  const trouble = refusal ?? failure;
  return (
    <PhotoStage
      title={title}
      subtitle={t('marks.hint')}
      onClose={close}
      renderPhoto={(room) => (
        <DrawingSurface
          room={room}
          photo={photo}
          marks={marks}
          colour={colour}
          openFile={openFile}
          onStroke={add}
        />
      )}
    >
      {Boolean(trouble) && <Notice tone="danger" message={trouble} style={styles.trouble} />}
      <ActionRow>
        <View style={styles.tools}>
          <Pens colour={colour} onChange={setColour} />
          <View style={styles.group}>
            <IconButton icon="undo" label={t('marks.undo')} disabled={!undo} onPress={undo} />
            <IconButton icon="redo" label={t('marks.redo')} disabled={!redo} onPress={redo} />
            <IconButton icon="eraser" label={t('marks.clear')} disabled={!clear} onPress={clear} />
          </View>
        </View>
        <Button label={t('marks.save')} icon="content-save" loading={isSaving} onPress={save} />
      </ActionRow>
      {confirmation}
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  tools: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: '100%',
  },
  pen: {
    width: sizes.gloveTarget,
    height: sizes.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.gloveTarget / 2,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosenPen: { borderColor: colours.primary },
  ink: { width: 38, height: 38, borderRadius: 19, borderWidth: 1, borderColor: colours.outline },
  trouble: { margin: space.sm },
});
