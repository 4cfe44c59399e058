import { Screen } from '../../../navigation/Screen';

export default function RevisePlanScreen() {
  return <Screen title="RevisePlanScreen" />;
}
