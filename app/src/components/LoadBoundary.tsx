import type { ReactNode } from 'react';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

interface LoadBoundaryProps {
  loadStates: readonly { isLoading: boolean; hasError: boolean; reload: () => void }[];
  children: ReactNode;
}

/** Shows `children` once every read has succeeded, so a failed read never looks like an empty diary. */
export function LoadBoundary({ loadStates, children }: LoadBoundaryProps): ReactNode {
  if (loadStates.some(state => state.hasError)) {
    const reloadAll = () => loadStates.forEach(state => state.reload());
    return (
      <Notice
        tone="error"
        message="Your diary could not be opened on this phone. Nothing has been deleted."
        action={{ label: 'Try again', onPress: reloadAll }}
      />
    );
  }
  if (loadStates.some(state => state.isLoading)) {
    return <LoadingState message="Opening your diary…" />;
  }
  return children;
}
