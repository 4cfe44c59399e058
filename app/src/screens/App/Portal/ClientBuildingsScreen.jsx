import { Screen } from '../../../navigation/Screen';

export default function ClientBuildingsScreen() {
  return <Screen title="ClientBuildingsScreen" />;
}
