require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();

// Opening a study compiles shaders on a software GPU driver.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 45_000 });
