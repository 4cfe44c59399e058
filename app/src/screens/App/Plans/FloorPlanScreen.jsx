import { Screen } from '../../../navigation/Screen';

export default function FloorPlanScreen() {
  return <Screen title="FloorPlanScreen" />;
}
