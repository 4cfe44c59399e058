import { Screen } from '../../../navigation/Screen';

export default function UserFormScreen() {
  return <Screen title="UserFormScreen" />;
}
