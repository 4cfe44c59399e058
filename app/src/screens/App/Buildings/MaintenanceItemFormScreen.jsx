import { Screen } from '../../../navigation/Screen';

export default function MaintenanceItemFormScreen() {
  return <Screen title="MaintenanceItemFormScreen" />;
}
