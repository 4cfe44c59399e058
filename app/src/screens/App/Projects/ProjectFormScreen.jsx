import { Screen } from '../../../navigation/Screen';

export default function ProjectFormScreen() {
  return <Screen title="ProjectFormScreen" />;
}
