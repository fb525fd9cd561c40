import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

const RowCount = createContext(null);

function Cell({ index, onLayout, ...props }) {
  const rowCount = useContext(RowCount);

  function reportSize(event) {
    if (index < rowCount.current) {
      onLayout(event);
    }
  }

  return <View {...props} onLayout={reportSize} />;
}

/**
 * FlashList, which on its own crashes when a row's size arrives after the list
 * has shrunk past that row, as it does while a search is typed.
 */
export default function RecyclingList(props) {
  // Set while rendering, because that is when FlashList forgets the rows.
  const rowCount = useRef();
  rowCount.current = props.data.length;

  return (
    <RowCount value={rowCount}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </RowCount>
  );
}
