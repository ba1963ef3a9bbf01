import type { ReactNode } from 'react';
import { type ColorName, Sheet, Tile, useDisclosure } from '../../../components';

interface SheetTileProps {
  label: string;
  value: string;
  color?: ColorName;
  sheetTitle?: string;
  /** The content of the sheet. */
  children: ReactNode;
}

export function SheetTile({
  label,
  sheetTitle = label,
  children,
  ...props
}: SheetTileProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Tile {...props} label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={sheetTitle} onClose={sheet.close}>
          {children}
        </Sheet>
      )}
    </>
  );
}
