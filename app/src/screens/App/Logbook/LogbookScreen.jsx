import { Screen } from '../../../navigation/Screen';

export default function LogbookScreen() {
  return <Screen title="LogbookScreen" />;
}
