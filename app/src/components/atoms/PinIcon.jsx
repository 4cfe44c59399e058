import Svg, { Path } from 'react-native-svg';
import { pinLooks, pinMarkLooks, pinMarks } from '../../themes/pins';

export const PIN_ICON_SIZE = 40;
const CENTRE = `M${PIN_ICON_SIZE / 2} ${PIN_ICON_SIZE / 2}`;

/** One pin with its marks, just as the plan draws it. */
export function PinIcon({ pin }) {
  const marks = Object.keys(pinMarks).filter((name) => pinMarks[name](pin));
  const looks = [pinLooks[pin.status ?? 'unsaved'], ...marks.map((name) => pinMarkLooks[name])];
  return (
    <Svg width={PIN_ICON_SIZE} height={PIN_ICON_SIZE} aria-hidden>
      {looks.map(({ shape, paint }) => (
        <Path key={shape} d={CENTRE + shape} {...paint} />
      ))}
    </Svg>
  );
}
