import { Children, useEffect, useImperativeHandle, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

/** react-native-pager-view on a paging ScrollView, which follows real touch swipes. */
export default function FakePagerView({
  ref,
  initialPage = 0,
  onPageSelected,
  style,
  testID,
  children,
}) {
  const scrollViewRef = useRef(null);
  const positionRef = useRef(initialPage);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  function setPage(position) {
    scrollViewRef.current.scrollTo({ x: position * width, animated: false });
  }

  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: positionRef.current * width, animated: false });
  }, [width]);

  function handleLayout({ nativeEvent }) {
    // A screen that another one covers is hidden, and measures zero.
    if (nativeEvent.layout.width > 0) {
      setLayout(nativeEvent.layout);
    }
  }

  function handleScroll({ nativeEvent }) {
    const position = Math.round(nativeEvent.contentOffset.x / width);
    if (nativeEvent.layoutMeasurement.width > 0 && position !== positionRef.current) {
      positionRef.current = position;
      onPageSelected?.({ nativeEvent: { position } });
    }
  }

  return (
    <View style={style} testID={testID} onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        style={StyleSheet.absoluteFill}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {Children.map(children, (page) => (
          <View style={[styles.page, { width, height }]}>{page}</View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // As on a phone, a swipe moves one page however fast it is.
  page: { scrollSnapAlign: "start", scrollSnapStop: "always" },
});
