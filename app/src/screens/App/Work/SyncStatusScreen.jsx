import { Screen } from '../../../navigation/Screen';

export default function SyncStatusScreen() {
  return <Screen title="SyncStatusScreen" />;
}
