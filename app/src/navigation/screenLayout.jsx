import { Suspense } from 'react';
import { Loading } from '../components/atoms/Loading';
import { CrashBoundary } from '../components/organisms/CrashBoundary';
import { reportCrash } from '../services/crash';

export const screenLayout = ({ children }) => (
  <CrashBoundary onCrash={reportCrash}>
    <Suspense fallback={<Loading />}>{children}</Suspense>
  </CrashBoundary>
);
