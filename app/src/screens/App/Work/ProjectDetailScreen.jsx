import { Screen } from '../../../navigation/Screen';

export default function ProjectDetailScreen() {
  return <Screen title="ProjectDetailScreen" />;
}
