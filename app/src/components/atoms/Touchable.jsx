import { Pressable } from 'react-native';

/** A button of any look, which dims while pressed. */
export function Touchable({ style, role = 'button', ...props }) {
  // A browser's Space presses only a button by itself, not a radio or a checkbox.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress(event);
  }
  return (
    <Pressable
      {...props}
      role={role}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
