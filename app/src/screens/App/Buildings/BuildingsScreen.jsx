import { Screen } from '../../../navigation/Screen';

export default function BuildingsScreen() {
  return <Screen title="BuildingsScreen" />;
}
