import { Screen } from '../../../navigation/Screen';

export default function MyProjectsScreen() {
  return <Screen title="MyProjectsScreen" />;
}
