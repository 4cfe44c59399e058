import { Screen } from '../../../navigation/Screen';

export default function HeldWorkScreen() {
  return <Screen title="HeldWorkScreen" />;
}
