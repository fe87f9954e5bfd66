import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';

interface Props {
  children: ReactNode;
  /** Green, for a row that does something. */
  isAction?: boolean;
}

/** The word or price at the end of a settings row. */
export function RowValue({ children, isAction = false }: Props): ReactNode {
  return (
    <Text
      strong={isAction}
      color={isAction ? 'primary' : 'hint'}
      style={{ maxWidth: '55%', textAlign: 'right' }}
    >
      {children}
    </Text>
  );
}
