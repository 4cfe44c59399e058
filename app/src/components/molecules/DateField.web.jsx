import { OutlinedField, outlinedInputStyle } from './OutlinedField';

const style = {
  ...outlinedInputStyle,
  boxSizing: 'border-box',
  width: '100%',
  fontFamily: 'Roboto, system-ui, sans-serif',
};

/** `value` is YYYY-MM-DD, or `''`. */
export function DateField({ label, value, onChange, ...frame }) {
  // A half-typed date reads as '', which would pass for no date at all.
  const report = ({ target }) => onChange(target.validity.badInput ? 'incomplete' : target.value);
  return (
    <OutlinedField label={label} {...frame}>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value === 'incomplete' ? '' : (value ?? '')}
        onChange={report}
        onBlur={report}
        style={style}
      />
    </OutlinedField>
  );
}
