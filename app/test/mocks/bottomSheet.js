// The real sheet needs layout and gestures. Ours is open whenever it is rendered, so views will do.
const { ScrollView, TextInput, View } = require('react-native');

module.exports = {
  __esModule: true,
  default: (props) => <View testID="sheet" {...props} />,
  BottomSheetScrollView: ScrollView,
  BottomSheetTextInput: TextInput,
};
