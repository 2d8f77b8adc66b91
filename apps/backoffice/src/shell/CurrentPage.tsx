import { Suspense, useDeferredValue, type ReactNode } from 'react';
import { Route, Routes, useLocation } from 'react-router';
import { Loading, useMe } from '../kit';
import { mayOpen } from '../pages/area';
import { pages } from '../pages/routes';
import { DeadEnd, PageBoundary } from './PageBoundary';

export function CurrentPage(): ReactNode {
  const me = useMe();
  const { pathname } = useLocation();
  // React holds a Suspense fallback for 300 ms, however soon the page's code comes. A deferred render shows none.
  const begun = useDeferredValue(true, false);
  return (
    <Suspense fallback={<Loading />}>
      {begun ? (
        <PageBoundary key={pathname.split('/')[1]}>
          <Routes>
            {pages.map(({ path, access, Page }) => (
              <Route
                key={path}
                path={path}
                element={
                  mayOpen(me, access) ? <Page /> : <DeadEnd why="forbidden" />
                }
              />
            ))}
            <Route path="*" element={<DeadEnd why="missing" />} />
          </Routes>
        </PageBoundary>
      ) : (
        <Loading />
      )}
    </Suspense>
  );
}
