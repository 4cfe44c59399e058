import { Screen } from '../../../navigation/Screen';

export default function ClientBuildingScreen() {
  return <Screen title="ClientBuildingScreen" />;
}
