import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card with a divider between each pair of its direct children. */
const ListCard = ({ children, ...cardProps }) => (
  <Card style={{ paddingTop: 2, paddingBottom: 2 }} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default ListCard;
