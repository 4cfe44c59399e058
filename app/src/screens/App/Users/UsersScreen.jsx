import { Screen } from '../../../navigation/Screen';

export default function UsersScreen() {
  return <Screen title="UsersScreen" />;
}
