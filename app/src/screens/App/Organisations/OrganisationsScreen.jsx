import { Screen } from '../../../navigation/Screen';

export default function OrganisationsScreen() {
  return <Screen title="OrganisationsScreen" />;
}
