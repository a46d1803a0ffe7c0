import { useState, type ReactNode } from "react";
import { Button } from "../../../components/button/button";

const ROWS_AT_ONCE = 10;

interface FirstRowsProps<Row> {
  rows: readonly Row[];
  draw: (row: Row) => ReactNode;
  moreLabel: string;
}

/** The first rows of a list that may be a year long, and a button that doubles them. */
export const FirstRows = <Row,>({ rows, draw, moreLabel }: FirstRowsProps<Row>) => {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  return (
    <>
      {rows.slice(0, count).map(draw)}
      {rows.length > count && (
        <Button kind="outlined" label={moreLabel} onPress={() => setCount(2 * count)} />
      )}
    </>
  );
};
