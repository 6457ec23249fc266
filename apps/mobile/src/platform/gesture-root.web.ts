// A browser handles gestures itself.
export { View as GestureRoot } from "react-native";
