import { Screen } from '../../../navigation/Screen';

export default function OrganisationFormScreen() {
  return <Screen title="OrganisationFormScreen" />;
}
