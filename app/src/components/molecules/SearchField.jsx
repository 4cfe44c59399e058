import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colours, sizes, space, type } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';

export function SearchField({ label, value, onChange, style, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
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
        style={[styles.input, Boolean(value) && styles.besideClear]}
      />
      {Boolean(value) && (
        <View style={styles.clear}>
          <IconButton icon="close" label={t('clear', { label })} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    height: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: sizes.radius,
    backgroundColor: colours.surface,
  },
  // These lie within the input, so that the focus ring follows the box.
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  besideClear: { paddingRight: 48 },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    paddingLeft: 44,
    paddingRight: space.sm,
    borderRadius: sizes.radius,
    fontSize: type.body.fontSize,
    color: colours.text,
  },
});
