import type { ComponentProps, ReactNode } from 'react';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';

/** A row that stands alone among text and fields. */
export function SettingRow(props: ComponentProps<typeof Row>): ReactNode {
  return (
    <Rows>
      <Row {...props} />
    </Rows>
  );
}
