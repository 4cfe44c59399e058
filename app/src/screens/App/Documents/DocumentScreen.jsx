import { Screen } from '../../../navigation/Screen';

export default function DocumentScreen() {
  return <Screen title="DocumentScreen" />;
}
