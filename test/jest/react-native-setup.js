/* global afterEach */
require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();

// Testing Library's own cleanup yields to the event loop first, where a file read that is still
// running would update a mounted component outside act(). Hooks run in the order of registration.
afterEach(() => require("@testing-library/react-native").cleanup());

// Opening a study compiles shaders on a software GPU driver.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 45_000 });
