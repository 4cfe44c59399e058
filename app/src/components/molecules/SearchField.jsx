import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, sizes, space, type } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';

export function SearchField({ label, value, onChange, style, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <Icon name="magnify" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.textMuted}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {Boolean(value) && (
        <IconButton icon="close" label={t('clear', { label })} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    height: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: sizes.radius,
    backgroundColor: colours.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    paddingHorizontal: space.sm,
    fontSize: type.body.fontSize,
    color: colours.text,
  },
});
