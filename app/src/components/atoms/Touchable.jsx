import { Pressable } from 'react-native';

/** A button of any look, which dims while pressed. */
export function Touchable({ style, role = 'button', ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
