# The host build: tests the cores and compiles the bindings. Run it with `npm run check:native`.
# The phone builds list these sources in android/app/src/main/jni and in the Xcode project.
cmake_minimum_required(VERSION 3.22)
project(lamina_native CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
add_compile_options(-Wall -Wextra -Wpedantic -Werror -fsanitize=address,undefined -fno-sanitize-recover=all)
add_link_options(-fsanitize=address,undefined)

find_package(GTest CONFIG REQUIRED)
find_package(ZLIB REQUIRED)
find_library(ONNXRUNTIME_LIBRARY onnxruntime REQUIRED)
find_path(ONNXRUNTIME_INCLUDE_DIR onnxruntime_cxx_api.h
  PATH_SUFFIXES onnxruntime onnxruntime/core/session REQUIRED)
find_path(FOLLY_INCLUDE_DIR folly/dynamic.h REQUIRED)

file(GLOB CORE_SOURCES CONFIGURE_DEPENDS core/*.cpp)
add_library(core STATIC ${CORE_SOURCES})
target_include_directories(core SYSTEM PUBLIC ${ONNXRUNTIME_INCLUDE_DIR})
target_link_libraries(core PUBLIC ZLIB::ZLIB ${ONNXRUNTIME_LIBRARY})

file(GLOB TEST_SOURCES CONFIGURE_DEPENDS tests/*.cpp)
add_executable(core_tests ${TEST_SOURCES})
target_link_libraries(core_tests core GTest::gtest_main)
# ONNX Runtime needs the libstdc++ beside it, which can be newer than the compiler's.
cmake_path(GET ONNXRUNTIME_LIBRARY PARENT_PATH ONNXRUNTIME_LIBRARY_DIR)
target_link_directories(core_tests PRIVATE ${ONNXRUNTIME_LIBRARY_DIR})

set(REACT_COMMON_DIR ${CMAKE_SOURCE_DIR}/../node_modules/react-native/ReactCommon)
file(GLOB BINDING_SOURCES CONFIGURE_DEPENDS bindings/*.cpp)
add_library(bindings OBJECT ${BINDING_SOURCES})
target_link_libraries(bindings core)
target_compile_definitions(bindings PRIVATE GLOG_USE_GLOG_EXPORT)
target_include_directories(bindings SYSTEM PRIVATE
  ${CMAKE_BINARY_DIR}/generated
  ${FOLLY_INCLUDE_DIR}
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/callinvoker
  ${REACT_COMMON_DIR}/jsi
  ${REACT_COMMON_DIR}/react/bridging
  ${REACT_COMMON_DIR}/react/debug
  ${REACT_COMMON_DIR}/react/nativemodule/core
  ${REACT_COMMON_DIR}/react/timing
  ${REACT_COMMON_DIR}/react/utils)
