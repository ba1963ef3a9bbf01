import type { ReactNode } from 'react';
import { type ChoiceProps, Column, SegmentedControl, Text } from '../../../components';

/** A choice of upload status, labelled like a Field. */
export function StatusField<TValue>(props: ChoiceProps<TValue>): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary" aria-hidden>
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </Column>
  );
}
