import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { colours, fonts, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { OutlinedField, outlinedInputStyle } from './OutlinedField';

const Arrow = () => <Icon name="menu-down" />;

/**
 * `options` are `{ value, label }` with text values. Nothing chosen is `''`. There can be thousands,
 * which a key typed in another field must not draw again.
 */
export const SelectField = memo(function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...frame
}) {
  const { t } = useTranslation();
  return (
    <OutlinedField label={label} {...frame}>
      <PickerSelect
        items={options}
        value={value ?? ''}
        // The picker also reports a value that it was given, such as '' while options load.
        onValueChange={(chosen) =>
          chosen !== (value ?? '') && options.length > 0 && onChange(chosen)
        }
        placeholder={{ label: placeholder ?? t('choose'), value: '', color: colours.textMuted }}
        disabled={disabled}
        useNativeAndroidPickerStyle={false}
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{ accessibilityLabel: label }}
        Icon={Platform.OS === 'web' ? undefined : Arrow}
        style={styles}
      />
    </OutlinedField>
  );
});

const styles = StyleSheet.create({
  inputWeb: {
    ...outlinedInputStyle,
    ...fonts.regular,
    paddingLeft: space.md,
    marginRight: space.md,
    textOverflow: 'ellipsis',
  },
  inputIOS: outlinedInputStyle,
  inputIOSContainer: { pointerEvents: 'none' },
  inputAndroid: outlinedInputStyle,
  placeholder: { color: colours.textMuted },
  iconContainer: { top: 15, right: space.md },
});
