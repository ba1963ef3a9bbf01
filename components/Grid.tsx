import { Children, type ReactNode } from 'react';
import { Column, Row } from './layout';

/** Lays children out in rows of equally wide cells. */
export function Grid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactNode {
  const cells = Children.toArray(children);
  return (
    <Column>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {Array.from({ length: columnCount }, (__, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              {cells[rowIndex * columnCount + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
