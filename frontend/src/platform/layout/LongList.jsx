import { FlashList } from '@shopify/flash-list';

const STAY_AT_TOP = { disabled: true };

/** A list that renders only the rows near the screen. It takes FlashList's props. */
export function LongList(props) {
  return (
    <FlashList
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
