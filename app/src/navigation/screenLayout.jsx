import { CrashBoundary } from '../components/organisms/CrashBoundary';
import { reportCrash } from '../services/crash';

export const screenLayout = ({ children }) => (
  <CrashBoundary onCrash={reportCrash}>{children}</CrashBoundary>
);
