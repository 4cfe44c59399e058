import { dateIn } from '@bmf/rules/maintenance';
import { useSession } from '../../context/SessionContext';

/** The date in the firm's time zone, by which the server judges what is late. */
export const useToday = () => dateIn(useSession().session.timeZone, new Date());
