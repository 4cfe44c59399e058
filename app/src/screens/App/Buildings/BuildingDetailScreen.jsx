import { Screen } from '../../../navigation/Screen';

export default function BuildingDetailScreen() {
  return <Screen title="BuildingDetailScreen" />;
}
