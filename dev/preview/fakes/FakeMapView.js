import { StyleSheet, useColorScheme, View } from "react-native";

const PALETTES = {
  light: { land: "#E8EDF2", road: "#FFFFFF", park: "#D5EAD8" },
  dark: { land: "#222C3A", road: "#364253", park: "#1F3A2D" },
};

const ROADS = [
  { left: "18%", top: 0, bottom: 0, width: 10 },
  { left: "60%", top: 0, bottom: 0, width: 10 },
  { left: "40%", top: "42%", bottom: 0, width: 10 },
  { top: "42%", left: 0, right: 0, height: 10 },
  { top: "79%", left: 0, right: 0, height: 10 },
];

/** A drawn street grid with a marker at its centre. */
export default function FakeMapView({ style }) {
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];

  return (
    <View testID="site-map" style={[style, styles.map, { backgroundColor: palette.land }]}>
      <View style={[styles.park, { backgroundColor: palette.park }]} />
      {ROADS.map((road, index) => (
        <View key={index} style={[styles.road, road, { backgroundColor: palette.road }]} />
      ))}
      <View style={styles.halo}>
        <View style={styles.marker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  road: { position: "absolute" },
  park: {
    position: "absolute",
    left: "66%",
    top: "6%",
    width: "25%",
    height: "30%",
    borderRadius: 6,
  },
  halo: { padding: 12, borderRadius: 22, backgroundColor: "#2563EB38" },
  marker: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: "#FFFFFF",
    backgroundColor: "#2563EB",
  },
});
