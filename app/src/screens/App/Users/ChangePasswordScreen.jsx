import { Screen } from '../../../navigation/Screen';

export default function ChangePasswordScreen() {
  return <Screen title="ChangePasswordScreen" />;
}
