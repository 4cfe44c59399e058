import { Screen } from '../../../navigation/Screen';

export default function BuildingFormScreen() {
  return <Screen title="BuildingFormScreen" />;
}
