import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

const SPAN_DEGREES = 0.006;

/** Takes no gestures, so that a swipe over it moves the pager. */
export default function SiteMap({ lat, lng, style }) {
  const coordinate = { latitude: lat, longitude: lng };

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={style}
      region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      liteMode
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Marker coordinate={coordinate} />
    </MapView>
  );
}
