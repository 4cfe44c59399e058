import { Screen } from '../../../navigation/Screen';

export default function ProjectsScreen() {
  return <Screen title="ProjectsScreen" />;
}
