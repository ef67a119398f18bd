import { TextInput } from "react-native";
import { enableScreens } from "react-native-screens";

// Hides inactive tabs, as on a phone. It is off by default in a browser.
enableScreens();

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
