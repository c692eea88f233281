import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ToastHost } from '@/components/app/ToastHost';

/** The focused route hosts the toast, because iOS presents modal routes above the root view. */
export function RouteLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <ToastHost />}
    </>
  );
}
