import { Screen } from '../../../navigation/Screen';

export default function PlannerProjectScreen() {
  return <Screen title="PlannerProjectScreen" />;
}
