import { DETAIL_FIELDS } from '@bmf/rules/entrySchemas';
import { ELEMENTS, ENTRY_TYPES, FIRE_RATINGS } from '@bmf/rules/vocabulary';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space, tones } from '../../themes/theme';
import { Chip } from '../atoms/Chip';
import { FieldMessage } from '../atoms/FieldMessage';
import { Text } from '../atoms/Text';
import { ChipRow } from '../molecules/ChipRow';
import { FormText, useFormField } from '../molecules/Form';

const NOTHING_RECENT = { materials: [], products: [] };

// The rating's field is too narrow for its message, which goes under the whole row.
const INVALID_WITHOUT_MESSAGE = {
  error: undefined,
  'aria-invalid': true,
  outlineColor: tones.danger.strong,
  activeOutlineColor: tones.danger.strong,
};

/** A recent value with the typed text in it comes first. None is hidden, so the row stays put. */
function likeliestFirst(values, typed) {
  const text = typed.trim().toLowerCase();
  const matches = (value) => value.toLowerCase().includes(text);
  return [...values.filter(matches), ...values.filter((value) => !matches(value))];
}

function Choice({ name, options, words, disabled }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useFormField(name);
  const label = t(`field.${name}`);
  return (
    <View>
      <Text variant="note" muted aria-hidden style={styles.caption}>
        {label}
      </Text>
      <ChipRow
        fill
        label={label}
        options={options.map((option) => ({ value: option, label: t(`${words}.${option}`) }))}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
      <FieldMessage error={error} />
    </View>
  );
}

function DetailText({ name, disabled, ...props }) {
  const { t } = useTranslation();
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const input = useRef(null);

  // The field that stopped a save may be scrolled away, and focusing brings it back.
  const focusIfAtFault = useEffectEvent(() => {
    if (DETAIL_FIELDS.find((field) => errors[field]) === name) input.current.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfAtFault();
  }, [submitCount, isSubmitting]);

  return (
    <FormText
      name={name}
      label={t(`field.${name}`)}
      editable={!disabled}
      autoComplete="off"
      ref={input}
      // Return only puts the keyboard away: the photos may be still to take.
      onSubmitEditing={undefined}
      {...props}
    />
  );
}

function Rating({ disabled }) {
  const { t } = useTranslation('entry');
  const { value, error, onChange } = useFormField('fireRatingMin');
  return (
    <View>
      <View style={styles.rating}>
        <DetailText
          name="fireRatingMin"
          inputMode="numeric"
          selectTextOnFocus
          disabled={disabled}
          {...(error && INVALID_WITHOUT_MESSAGE)}
          style={styles.ratingField}
        />
        <View style={styles.ratingButtons}>
          <ChipRow
            fill
            label={t('ratingButtons')}
            options={FIRE_RATINGS.map((minutes) => ({ value: minutes, label: String(minutes) }))}
            value={Number(value)}
            onChange={onChange}
            disabled={disabled}
          />
        </View>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

function RecentValues({ name, values }) {
  const { t } = useTranslation('entry');
  const { value, onChange } = useFormField(name);
  const others = likeliestFirst(values, value ?? '').filter((recent) => recent !== value);
  if (others.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('recent', { field: t(`field.${name}`) })}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.recent}
    >
      {others.map((recent) => (
        <Chip
          key={recent}
          role="button"
          icon="history"
          label={recent}
          onPress={() => onChange(recent)}
        />
      ))}
    </ScrollView>
  );
}

/** An entry's details, inside a Form on `entryDetailsSchema`. `recent` values are offered. */
export function EntryDetailsFields({ recent = NOTHING_RECENT, disabled }) {
  return (
    <View style={styles.fields}>
      <Choice name="type" options={ENTRY_TYPES} words="entryType" disabled={disabled} />
      <Choice name="element" options={ELEMENTS} words="element" disabled={disabled} />
      <Rating disabled={disabled} />
      <View style={styles.pair}>
        <DetailText
          name="sizeMm"
          inputMode="numeric"
          selectTextOnFocus
          disabled={disabled}
          style={styles.size}
        />
        <DetailText name="material" disabled={disabled} style={styles.material} />
      </View>
      {!disabled && <RecentValues name="material" values={recent.materials} />}
      <DetailText name="product" autoCorrect={false} disabled={disabled} />
      {!disabled && <RecentValues name="product" values={recent.products} />}
      <DetailText name="note" multiline numberOfLines={3} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  caption: { marginBottom: space.xs, marginLeft: space.xs },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  ratingField: { flexGrow: 1, width: 128 },
  // The buttons take the spare room, and wrap below the field on a phone.
  ratingButtons: {
    flexGrow: 100,
    flexBasis: 248,
    minHeight: sizes.field,
    justifyContent: 'center',
  },
  pair: { flexDirection: 'row', gap: space.sm },
  size: { width: 128 },
  material: { flex: 1 },
  recent: { gap: space.sm },
});
