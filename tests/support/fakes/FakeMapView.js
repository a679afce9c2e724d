import { View } from "react-native";

export default function FakeMapView(props) {
  return <View testID="site-map" {...props} />;
}
