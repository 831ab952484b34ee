import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Card } from '@components/Card';
import { Divider } from '@components/Divider';

type ListGroupProps = { children: ReactNode };

/** A card of rows, with a divider between its direct children. */
export const ListGroup = ({ children }: ListGroupProps): ReactElement => (
  <Card isPadded={false}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);
