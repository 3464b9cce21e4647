import { StyleSheet } from "react-native"

/** Plain on purpose, so that nobody takes these controls for the app's own. */
export const styles = StyleSheet.create({
  topArea: {
    position: "absolute",
    top: 8,
    left: 8,
    right: 8,
    alignItems: "flex-end",
    gap: 8,
    pointerEvents: "box-none",
  },
  control: { padding: 12, borderRadius: 12, backgroundColor: "#1e293b" },
  banner: { alignSelf: "stretch", flexDirection: "row", gap: 12 },
  bannerBody: { flex: 1 },
  backdrop: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    padding: 24,
    backgroundColor: "#00000099",
  },
  dialog: {
    maxHeight: "90%",
    gap: 8,
    padding: 16,
    borderRadius: 16,
    backgroundColor: "#0f172a",
  },
  choices: { gap: 8 },
  title: { color: "#ffffff", fontSize: 17, fontWeight: "600" },
  label: { color: "#ffffff", fontSize: 15 },
  detail: { color: "#cbd5e1", fontSize: 13 },
  input: {
    padding: 12,
    borderRadius: 12,
    fontSize: 15,
    color: "#0f172a",
    backgroundColor: "#ffffff",
  },
})
