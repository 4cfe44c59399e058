import { Screen } from '../../../navigation/Screen';

export default function EntryDetailScreen() {
  return <Screen title="EntryDetailScreen" />;
}
