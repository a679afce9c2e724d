import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";

/** Swipeable pages of sections, `{ key, content }`, that follow selectedIndex. */
export default function SectionPager({ sections, selectedIndex, onSelect }) {
  const { PagerView } = useServices();
  const pagerRef = useRef(null);
  const shownIndexRef = useRef(selectedIndex);
  const [initialIndex] = useState(selectedIndex);

  useEffect(() => {
    if (shownIndexRef.current !== selectedIndex) {
      shownIndexRef.current = selectedIndex;
      pagerRef.current.setPage(selectedIndex);
    }
  }, [selectedIndex]);

  function handlePageSelected({ nativeEvent: { position } }) {
    shownIndexRef.current = position;
    onSelect(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="project-pager"
      initialPage={initialIndex}
      onPageSelected={handlePageSelected}
      style={styles.pager}
    >
      {sections.map(({ key, content }, index) => (
        // Android flattens a View that only affects layout, and the pager would lose the page.
        <View
          key={key}
          collapsable={false}
          aria-hidden={index !== selectedIndex}
          style={styles.page}
        >
          {content}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: "100%", height: "100%" },
});
