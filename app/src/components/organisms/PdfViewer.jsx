import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import { Button } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { TextField } from '../atoms/TextField';
import { ActionRow } from '../molecules/ActionRow';
import { Page } from '../molecules/Page';
import { Section } from '../molecules/Section';
import { PdfPages } from './PdfPages';

const ZOOM_STEPS = [0.5, 0.75, 1, 1.5, 2, 3, 4];

// Not a Form: its tidying would trim a password's spaces.
function PasswordPrompt({ lastTried, onTry }) {
  const { t } = useTranslation('portal');
  const [typed, setTyped] = useState(lastTried);
  return (
    <Page narrow>
      <Section title={t('viewer.locked')} icon="lock-outline">
        <TextField
          label={t('viewer.password')}
          hint={t('viewer.lockedHint')}
          error={lastTried && typed === lastTried ? t('viewer.wrongPassword') : undefined}
          secureTextEntry
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          autoComplete="off"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => onTry(typed)}
        />
        <Button
          label={t('viewer.open')}
          icon="lock-open-variant-outline"
          disabled={!typed}
          onPress={() => onTry(typed)}
        />
      </Section>
    </Page>
  );
}

export function PdfViewer({ uri, onError }) {
  const { t } = useTranslation('portal');
  const [{ password, isLocked }, setLock] = useState({ password: '' });
  const [step, setStep] = useState(ZOOM_STEPS.indexOf(1));
  const [pageCount, setPageCount] = useState(0);
  const [page, setPage] = useState(1);
  if (isLocked) {
    return <PasswordPrompt lastTried={password} onTry={(typed) => setLock({ password: typed })} />;
  }
  return (
    <>
      <PdfPages
        uri={uri}
        password={password}
        zoom={ZOOM_STEPS[step]}
        zoomSteps={ZOOM_STEPS}
        onLoad={setPageCount}
        onPage={setPage}
        onLocked={() => setLock({ password, isLocked: true })}
        onError={onError}
      />
      <ActionRow>
        <Text variant="strong" style={styles.page}>
          {pageCount > 0 && t('viewer.page', { page, pageCount })}
        </Text>
        <View style={styles.zoom}>
          <IconButton
            icon="magnify-minus-outline"
            label={t('viewer.zoomOut')}
            disabled={step === 0}
            onPress={() => setStep(step - 1)}
          />
          <Text style={styles.percent}>{`${ZOOM_STEPS[step] * 100}%`}</Text>
          <IconButton
            icon="magnify-plus-outline"
            label={t('viewer.zoomIn')}
            disabled={step === ZOOM_STEPS.length - 1}
            onPress={() => setStep(step + 1)}
          />
        </View>
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  zoom: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm },
  percent: { minWidth: 52, textAlign: 'center' },
});
